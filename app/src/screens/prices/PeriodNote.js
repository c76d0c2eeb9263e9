import { isOutdated } from '@feria/domain/prices';
import Note from '../../components/Note';
import Text from '../../components/Text';
import { dotted, useSeriesText } from './useSeriesText';

/** When a series' latest price is from and who published it, behind a clock when it may be outdated. */
const PeriodNote = ({ series }) => {
  const text = useSeriesText();
  const line = dotted(text.period(series), text.publisher(series));
  return isOutdated(series.latestDate, Date.now()) ? (
    <Note icon="time-outline">{line}</Note>
  ) : (
    <Text variant="caption" color="soft">
      {line}
    </Text>
  );
};

export default PeriodNote;
