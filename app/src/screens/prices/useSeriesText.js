import { formatPeriod } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ENGLISH_PLACES } from './englishPlaces';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Words for a series, or for a listed crop, which carries its headline series' fields. */
export const useSeriesText = () => {
  const { t } = useTranslation();
  const { language } = useFormat();
  const level = series => t(`prices.levels.${series.level}`);
  const place = series =>
    (language === 'en' && ENGLISH_PLACES[series.place]) || series.place;
  return {
    level,
    place,
    where: series => dotted(level(series), place(series)),
    publisher: series => t(`prices.publishers.${series.publisher}`),
    period: (series, date = series.latestDate) =>
      formatPeriod(date, series.frequency, language),
  };
};
