import { memo } from 'react';
import Note from '../../components/Note';
import Text from '../../components/Text';
import { useSeriesText } from './useSeriesText';

/** A caption about a series' latest price, behind a clock when that may be outdated. */
const AgeNote = ({ isOutdated, children }) => {
  const { outdated } = useSeriesText();
  return isOutdated ? (
    <Note icon="time-outline" iconLabel={outdated}>
      {children}
    </Note>
  ) : (
    <Text variant="caption" color="soft">
      {children}
    </Text>
  );
};

export default memo(AgeNote);
