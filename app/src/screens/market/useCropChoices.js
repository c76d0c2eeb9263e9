import { cropName } from '@feria/domain/cropSearch';
import { useTranslation } from 'react-i18next';
import { useCrops } from '../../hooks/useCrops';
import { useFormat } from '../../hooks/useFormat';
import { FAMILY } from './marketFilters';

// A variety's name starts with its family's: "Papa chaucha" in Spanish, "Broad beans, dry" in English.
const familyName = (crop, language) =>
  cropName(crop, language).split(language === 'en' ? ',' : ' ')[0];

/** What a `crop` filter can be: one crop, or every variety of one. */
export const useCropChoices = () => {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { crops, nameOf } = useCrops();
  const varietiesOf = family => crops.filter(crop => crop.family === family);

  const textOf = choice => {
    if (!choice.startsWith(FAMILY)) return nameOf(choice);
    const [variety] = varietiesOf(choice.replace(FAMILY, ''));
    return variety
      ? t('market.filters.family', { name: familyName(variety, language) })
      : '';
  };

  /** The crops as options, with each family of several ahead of its first variety. */
  const optionsOf = found =>
    found
      .flatMap(crop => {
        const opensFamily =
          found.find(({ family }) => family === crop.family) === crop &&
          varietiesOf(crop.family).length > 1;
        return opensFamily ? [FAMILY + crop.family, crop.id] : [crop.id];
      })
      .map(value => ({ value, label: textOf(value) }));

  return { crops, textOf, optionsOf };
};
