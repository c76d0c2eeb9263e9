import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSeriesText } from './useSeriesText';

/** What a screen reader says in place of the chart. */
export const useChartSummary = (series, points) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useSeriesText();
  const say = ({ price, date }) =>
    t('prices.chart.point', {
      price: format.money(price),
      period: text.period(series, date),
    });

  if (points.length === 1)
    return t('prices.chart.onePoint', { point: say(points[0]) });
  const byPrice = [...points].sort((a, b) => a.price - b.price);
  return t('prices.chart.summary', {
    count: points.length,
    first: say(points[0]),
    last: say(points.at(-1)),
    lowest: say(byPrice[0]),
    highest: say(byPrice.at(-1)),
  });
};
