import { PROVINCES, searchPlaces } from '@feria/domain/places';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ChoiceSheet from '../../components/ChoiceSheet';
import { settingsChanged } from '../../store/settings';

/** Chooses the province whose prices come first, which the phone remembers. */
const ProvinceSheet = ({ province, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const search = text => [
    ...(text === '' ? [{ value: null, label: t('prices.wholeCountry') }] : []),
    ...searchPlaces(text, PROVINCES).map(({ code, name }) => ({
      value: code,
      label: name,
    })),
  ];
  return (
    <ChoiceSheet
      title={t('prices.yourProvince')}
      searchLabel={t('prices.searchProvince')}
      search={search}
      value={province}
      onChoose={code => dispatch(settingsChanged({ province: code }))}
      onClose={onClose}
    />
  );
};

export default ProvinceSheet;
