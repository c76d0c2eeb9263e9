import { freshestDate } from '@feria/domain/priceSeries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/Header';
import ScreenFrame from '../../components/ScreenFrame';
import SearchBar from '../../components/search/SearchBar';
import SearchScope, { useSearch } from '../../components/search/SearchScope';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';
import Bell from '../notifications/Bell';
import CropMatches from './CropMatches';
import CropSections from './CropSections';
import ProvinceNotice from './ProvinceNotice';
import ProvinceSheet from './ProvinceSheet';
import { usePriceList } from './usePriceList';

const Crops = ({ list, onChooseProvince }) => {
  const { isOpen } = useSearch();
  const [category, setCategory] = useState(null);
  return isOpen && list.crops.length > 0 ? (
    <CropMatches crops={list.crops} notice={<ProvinceNotice list={list} />} />
  ) : (
    <CropSections
      list={list}
      notice={<ProvinceNotice list={list} onChoose={onChooseProvince} />}
      category={category}
      onCategory={setCategory}
    />
  );
};

const PricesScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const list = usePriceList();
  const dataDate = freshestDate(list.crops);
  const chooseProvince = () => setIsChoosing(true);

  const header = (
    <Header
      title={t('common.tabs.Prices')}
      subtitle={dotted(
        t('prices.referenceOnly'),
        dataDate && t('prices.dataUntil', { period: format.month(dataDate) }),
      )}
      actions={<Bell />}
    >
      <SearchBar
        label={t('prices.search')}
        action={{
          icon: 'location',
          text: list.provinceName,
          label: `${t('prices.yourProvince')}: ${list.provinceName}`,
          onPress: chooseProvince,
        }}
      />
    </Header>
  );

  return (
    <SearchScope>
      <ScreenFrame header={header} query={list.query}>
        <Crops list={list} onChooseProvince={chooseProvince} />
      </ScreenFrame>
      {isChoosing && (
        <ProvinceSheet
          province={list.province}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </SearchScope>
  );
};

export default PricesScreen;
