import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CreateButton from '../../components/CreateButton';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ListPage from '../../components/ListPage';
import SearchBar from '../../components/SearchBar';
import { useDebounced } from '../../hooks/useDebounced';
import { useAllowedPosition } from '../../hooks/usePosition';
import { useOrdersInfiniteQuery } from '../../store/orders';
import FilterSheet from './FilterSheet';
import MapPage from './map/MapPage';
import MarketControls from './MarketControls';
import { countFilters, NO_FILTERS, toQuery } from './marketFilters';
import OrderCard from './OrderCard';
import { useDistances } from './useDistances';

const renderOrder = order => <OrderCard order={order} />;

const MarketScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const position = useAllowedPosition();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState('newest');
  const [isFiltering, setIsFiltering] = useState(false);
  const [wantsMap, setWantsMap] = useState(false);

  const showsMap = wantsMap && Boolean(position);
  const search = { words: useDebounced(typed), position };
  const listQuery = toQuery(filters, { ...search, sort });
  const query = useOrdersInfiniteQuery(listQuery, { skip: showsMap });
  const orders = useDistances(query, position);
  const count = countFilters(filters, position);

  const change = changes => setFilters({ ...filters, ...changes });
  const clear = () => {
    setFilters(NO_FILTERS);
    setTyped('');
  };
  const showCanton = place => {
    change({ place });
    setWantsMap(false);
  };

  const mapButton = position && (
    <IconButton
      onHeader
      icon={showsMap ? 'list' : 'map-outline'}
      label={t(showsMap ? 'market.map.hide' : 'market.map.show')}
      onPress={() => setWantsMap(!showsMap)}
    />
  );
  const filterButton = {
    icon: 'options-outline',
    text: t(count > 0 ? 'market.filters.counted' : 'market.filters.title', {
      count,
    }),
    onPress: () => setIsFiltering(true),
  };
  const page = {
    header: (
      <Header
        title={t('market.title')}
        subtitle={t('market.subtitle')}
        actions={mapButton}
      >
        <SearchBar
          label={t('market.search')}
          value={typed}
          onChange={setTyped}
          action={filterButton}
        />
      </Header>
    ),
    top: (
      <MarketControls
        filters={filters}
        onChange={change}
        position={position}
        sort={sort}
        onSort={showsMap ? null : setSort}
      />
    ),
    empty: (
      <EmptyState
        title={t('market.empty.title')}
        text={t('market.empty.text')}
        action={{ label: t('market.empty.clear'), onPress: clear }}
      />
    ),
  };

  return (
    <>
      {showsMap ? (
        <MapPage
          {...page}
          filters={toQuery(filters, search)}
          position={position}
          onCanton={showCanton}
          onClose={() => setWantsMap(false)}
        />
      ) : (
        <ListPage
          {...page}
          query={query}
          items={orders}
          listKey={JSON.stringify(listQuery)}
          renderItem={renderOrder}
          floating={
            <CreateButton
              label={t('market.create')}
              onPress={() => navigation.push('OrderForm')}
            />
          }
        />
      )}
      {isFiltering && (
        <FilterSheet
          filters={filters}
          hasPosition={Boolean(position)}
          onApply={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
};

export default MarketScreen;
