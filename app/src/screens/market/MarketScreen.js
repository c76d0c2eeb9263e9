import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CreateButton from '../../components/CreateButton';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ListPage from '../../components/ListPage';
import SearchBar from '../../components/search/SearchBar';
import SearchScope from '../../components/search/SearchScope';
import { useAllowedPosition } from '../../hooks/usePosition';
import { useOrdersInfiniteQuery } from '../../store/orders';
import FilterSheet from './FilterSheet';
import MapPage from './map/MapPage';
import MarketControls from './MarketControls';
import { countFilters, NO_FILTERS, toQuery } from './marketFilters';
import NoOrders from './NoOrders';
import OrderCard from './OrderCard';
import { useDistances } from './useDistances';

const renderOrder = order => <OrderCard order={order} />;

const MarketScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const position = useAllowedPosition();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [words, setWords] = useState('');
  const [sort, setSort] = useState('newest');
  const [isFiltering, setIsFiltering] = useState(false);
  const [wantsMap, setWantsMap] = useState(false);

  const showsMap = wantsMap && Boolean(position);
  const search = { words, position };
  const listQuery = toQuery(filters, { ...search, sort });
  const query = useOrdersInfiniteQuery(listQuery, { skip: showsMap });
  const orders = useDistances(query, position);
  const count = countFilters(filters, position);

  const change = changes => setFilters({ ...filters, ...changes });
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
        <SearchBar label={t('market.search')} action={filterButton} />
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
    empty: <NoOrders onClear={() => setFilters(NO_FILTERS)} />,
  };

  return (
    <SearchScope onPause={setWords}>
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
    </SearchScope>
  );
};

export default MarketScreen;
