import { isOutdated } from '@feria/domain/prices';
import Note from '../../components/Note';
import Text from '../../components/Text';
import { useSeriesText } from './useSeriesText';

/** A caption about a series' latest price, behind a clock when that may be outdated. */
const AgeNote = ({ series, text }) => {
  const { outdated } = useSeriesText();
  if (!isOutdated(series.latestDate, Date.now()))
    return (
      <Text variant="caption" color="soft">
        {text}
      </Text>
    );
  return (
    <Note
      icon="time-outline"
      accessible
      role="img"
      aria-label={`${text}. ${outdated}`}
    >
      {text}
    </Note>
  );
};

export default AgeNote;
