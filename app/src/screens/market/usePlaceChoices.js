import {
  cantonByCode,
  CANTONS,
  placeName,
  provinceByCode,
  PROVINCES,
  searchPlaces,
} from '@feria/domain/places';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/dotted';

/** Places as the options of a ChoiceSheet. People often know a canton by its seat, so that is named too. */
export const usePlaceChoices = () => {
  const { t } = useTranslation();
  const anywhere = t('market.filters.anyPlace');

  const cantonOption = ({ code, name, province, seat }) => ({
    value: code,
    label: name,
    detail: dotted(
      provinceByCode(province).name,
      seat !== name && t('market.seat', { seat }),
    ),
  });
  const provinceOption = ({ code, name }) => ({ value: code, label: name });

  return {
    cantonOption,
    textOf: code =>
      cantonByCode(code)
        ? placeName(code)
        : (provinceByCode(code)?.name ?? anywhere),
    search: text =>
      text.trim() === ''
        ? [{ value: '', label: anywhere }, ...PROVINCES.map(provinceOption)]
        : [
            ...searchPlaces(text, PROVINCES).map(province => ({
              ...provinceOption(province),
              detail: t('market.filters.wholeProvince'),
            })),
            ...searchPlaces(text, CANTONS).map(cantonOption),
          ],
  };
};
