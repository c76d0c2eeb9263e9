import {
  DEFAULT_RANGE,
  pointsInRange,
  RANGES,
  rangeStart,
  statistics,
} from '@feria/domain/prices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Note from '../../components/Note';
import Segments from '../../components/Segments';
import { unbrokenRuns } from './chartLayout';
import Figures from './Figures';
import PriceChart from './PriceChart';
import { useSeriesText } from './useSeriesText';

/** A series over the chosen range: its chart, its minimum, average and maximum, and what the chart lacks. */
const Trend = ({ history }) => {
  const { t } = useTranslation();
  const text = useSeriesText();
  const { series, firstDate } = history;
  // One year of a yearly series is no trend.
  const [range, setRange] = useState(
    series.frequency === 'annual' ? '5Y' : DEFAULT_RANGE,
  );
  const points = pointsInRange(history.points, range);
  const figures = statistics(points.map(point => point.price));

  const isShort =
    firstDate.slice(0, 7) > rangeStart(series.latestDate, range).slice(0, 7);
  const caveats = [
    points.length === 1
      ? t('prices.chart.lonely')
      : isShort &&
        t('prices.chart.short', { period: text.period(series, firstDate) }),
    unbrokenRuns(points, series.frequency).length > 1 && t('prices.chart.gaps'),
  ].filter(Boolean);

  return (
    <>
      <Segments
        label={t('prices.range')}
        options={RANGES.map(value => ({
          value,
          label: t(`prices.ranges.${value}`),
          spokenLabel: t(`prices.spokenRanges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <PriceChart series={series} points={points} />
      <Figures
        figures={['min', 'average', 'max'].map(name => ({
          label: t(`prices.statistics.${name}`),
          dollars: figures[name],
        }))}
      />
      {caveats.length > 0 && (
        <Note icon="information-circle-outline">{caveats.join(' ')}</Note>
      )}
    </>
  );
};

export default Trend;
