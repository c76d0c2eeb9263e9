import { cropName } from '@feria/domain/cropSearch';
import { useTranslation } from 'react-i18next';
import SearchField from '../../components/form/SearchField';
import { useCrops, useCropSearch } from '../../hooks/useCrops';
import { useFormat } from '../../hooks/useFormat';
import { FAMILY } from './marketFilters';

// A variety's name starts with its family's: "Papa chaucha" in Spanish, "Broad beans, dry" in English.
const familyName = (crop, language) =>
  cropName(crop, language).split(language === 'en' ? ',' : ' ')[0];

/** Chooses one crop, or every variety of one. */
const CropFilterField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { crops, nameOf } = useCrops();
  const findCrops = useCropSearch(crops);

  const varietiesOf = family => crops.filter(crop => crop.family === family);
  const familyText = family =>
    t('market.filters.family', {
      name: familyName(varietiesOf(family)[0], language),
    });

  const search = text => {
    const found = findCrops(text);
    const options = found.flatMap(crop => {
      const option = { value: crop.id, label: nameOf(crop.id) };
      const opensFamily =
        found.find(({ family }) => family === crop.family) === crop &&
        varietiesOf(crop.family).length > 1;
      return opensFamily
        ? [
            { value: FAMILY + crop.family, label: familyText(crop.family) },
            option,
          ]
        : [option];
    });
    return text
      ? options
      : [{ value: '', label: t('market.filters.anyCrop') }, ...options];
  };

  return (
    <SearchField
      label={t('market.filters.crop')}
      placeholder={t('market.filters.anyCrop')}
      value={value}
      onChange={onChange}
      search={search}
      textOf={crop =>
        crop.startsWith(FAMILY)
          ? familyText(crop.replace(FAMILY, ''))
          : nameOf(crop)
      }
    />
  );
};

export default CropFilterField;
