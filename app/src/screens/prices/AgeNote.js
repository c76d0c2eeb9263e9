import { isOutdated } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Note from '../../components/Note';
import Text from '../../components/Text';

/** A caption about a series' latest price, behind a clock when that may be outdated. */
const AgeNote = ({ series, text }) => {
  const { t } = useTranslation();
  if (!isOutdated(series.latestDate, Date.now()))
    return (
      <Text variant="caption" color="soft">
        {text}
      </Text>
    );
  return (
    <View accessible role="img" aria-label={`${text}. ${t('prices.outdated')}`}>
      <Note icon="time-outline">{text}</Note>
    </View>
  );
};

export default AgeNote;
