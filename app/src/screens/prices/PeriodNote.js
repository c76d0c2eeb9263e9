import { isOutdated } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Note from '../../components/Note';
import Text from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import { useSeriesText } from './useSeriesText';

/** When a series' latest price is from and who published it, behind a clock when it may be outdated. */
const PeriodNote = ({ series }) => {
  const { t } = useTranslation();
  const text = useSeriesText();
  const line = dotted(text.period(series), text.publisher(series));
  return isOutdated(series.latestDate, Date.now()) ? (
    <View role="img" aria-label={`${line}. ${t('prices.outdated')}`}>
      <Note icon="time-outline">{line}</Note>
    </View>
  ) : (
    <Text variant="caption" color="soft">
      {line}
    </Text>
  );
};

export default PeriodNote;
