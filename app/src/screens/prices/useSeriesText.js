import { formatPeriod } from '@feria/domain/prices';
import { KG_PER_UNIT, kgToPounds } from '@feria/domain/units';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useFormat } from '../../hooks/useFormat';
import i18n from '../../i18n';
import { dotted } from '../../i18n/dotted';
import { ENGLISH_PLACES } from './englishPlaces';

// Every row of a list looks up the same few words, and i18next takes longer over one than React over the row's text.
const textIn = weakMapMemoize(({ language, number, percent }) => {
  const t = weakMapMemoize(i18n.getFixedT(language));
  const level = series => t(`prices.levels.${series.level}`);
  const place = series =>
    (language === 'en' && ENGLISH_PLACES[series.place]) || series.place;
  return {
    level,
    place,
    where: series => dotted(level(series), place(series)),
    publisher: series => t(`prices.publishers.${series.publisher}`),
    per: unit => t(`market.per.${unit}`),
    change: ({ changePct }) => (changePct === null ? '—' : percent(changePct)),
    clockMeaning: t('prices.notices.outdated'),
    outdated: t('prices.outdated'),
    // A quintal is known by its two decimals; other packs are only about that heavy.
    weight: kg =>
      `${number(kg, kg === KG_PER_UNIT.quintal ? 2 : 1)}\u00a0kg (${number(kgToPounds(kg), 1)}\u00a0lb)`,
    period: (series, date = series.latestDate) =>
      formatPeriod(date, series.frequency, language),
  };
});

/** Words for a series, or for a listed crop, which carries its headline series' fields. */
export const useSeriesText = () => textIn(useFormat());
