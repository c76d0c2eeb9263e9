import { useTranslation } from 'react-i18next';
import SearchField from '../../components/form/SearchField';
import { useCropSearch } from '../../hooks/useCrops';
import { useCropChoices } from './useCropChoices';

const CropFilterField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { crops, textOf, optionsOf } = useCropChoices();
  const findCrops = useCropSearch(crops);
  const anyCrop = t('market.filters.anyCrop');

  const search = text => {
    const options = optionsOf(findCrops(text));
    return text ? options : [{ value: '', label: anyCrop }, ...options];
  };

  return (
    <SearchField
      label={t('market.filters.crop')}
      placeholder={anyCrop}
      value={value}
      onChange={onChange}
      search={search}
      textOf={textOf}
    />
  );
};

export default CropFilterField;
