import { CROP_CATEGORIES } from '@feria/domain/cropCategories';
import { provinceByCode } from '@feria/domain/places';
import { freshestDate } from '@feria/domain/priceSeries';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListPage from '../../components/ListPage';
import SearchBar from '../../components/SearchBar';
import SectionTitle from '../../components/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';
import Bell from '../notifications/Bell';
import CropLine from './CropLine';
import PriceNotices from './PriceNotices';
import ProvinceSheet from './ProvinceSheet';
import { usePriceList } from './usePriceList';

// One element for every render, so that typing does not draw it again.
const BELL = <Bell />;

const PricesScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const [category, setCategory] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const list = usePriceList({ text, category });
  const province = provinceByCode(list.province)?.name ?? 'Ecuador';
  const dataDate = freshestDate(list.crops);
  const chooseProvince = () => setIsChoosing(true);

  const renderRow = useCallback(
    row =>
      row.type === 'heading' ? (
        <SectionTitle>
          {t(`prices.sections.${row.id}`, { province })}
        </SectionTitle>
      ) : (
        <CropLine as={Card} crop={row} />
      ),
    [t, province],
  );

  const header = (
    <Header
      title={t('common.tabs.Prices')}
      subtitle={dotted(
        t('prices.referenceOnly'),
        dataDate && t('prices.dataUntil', { period: format.month(dataDate) }),
      )}
      actions={BELL}
    >
      <SearchBar
        label={t('prices.search')}
        value={text}
        onChange={setText}
        action={{
          icon: 'location',
          text: province,
          label: `${t('prices.yourProvince')}: ${province}`,
          onPress: chooseProvince,
        }}
      />
    </Header>
  );

  const top = list.crops.length > 0 && (
    <>
      {text === '' && (
        <Chips
          scroll
          label={t('prices.category')}
          options={[null, ...CROP_CATEGORIES].map(value => ({
            value,
            label: t(`prices.categories.${value ?? 'all'}`),
          }))}
          value={category}
          onChange={setCategory}
        />
      )}
      {list.rows.length > 0 && (
        <PriceNotices list={list} onChooseProvince={chooseProvince} />
      )}
    </>
  );

  const empty = text ? (
    <EmptyState
      icon="search-outline"
      title={t('prices.noMatch', { text: text.trim() })}
      text={t('prices.noMatchHint')}
      action={{ label: t('prices.seeAllCrops'), onPress: () => setText('') }}
    />
  ) : (
    <EmptyState title={t('prices.noPrices')} text={t('prices.noPricesHint')} />
  );

  return (
    <>
      <ListPage
        header={header}
        query={list.query}
        items={list.rows}
        renderItem={renderRow}
        listKey={dotted(text, category, province)}
        // A search draws only the rows that show, so that each letter is answered sooner.
        drawDistance={text ? 0 : undefined}
        top={top}
        empty={empty}
      />
      {isChoosing && (
        <ProvinceSheet
          province={list.province}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default PricesScreen;
