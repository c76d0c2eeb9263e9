import { formatPeriod } from '@feria/domain/prices';
import { kgToPounds } from '@feria/domain/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';
import { ENGLISH_PLACES } from './englishPlaces';

/** Words for a series, or for a listed crop, which carries its headline series' fields. */
export const useSeriesText = () => {
  const { t } = useTranslation();
  const { language, number } = useFormat();
  const level = series => t(`prices.levels.${series.level}`);
  const place = series =>
    (language === 'en' && ENGLISH_PLACES[series.place]) || series.place;
  return {
    level,
    place,
    where: series => dotted(level(series), place(series)),
    publisher: series => t(`prices.publishers.${series.publisher}`),
    pack: (pack, kg) =>
      t('prices.pack', {
        pack,
        kg: number(kg),
        pounds: number(kgToPounds(kg), 1),
      }),
    period: (series, date = series.latestDate) =>
      formatPeriod(date, series.frequency, language),
  };
};
