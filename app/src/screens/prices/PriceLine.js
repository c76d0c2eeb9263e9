import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Price from '../../components/Price';
import { useFontScale } from '../../components/scalable';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import AgeNote from './AgeNote';
import ChangeBadge from './ChangeBadge';
import { useSeriesText } from './useSeriesText';

// With less room than this, the figures move under the words.
const LEAST_WORDS_WIDTH = 104;

/** A series' latest price and change, as one button. `as` is Card where it stands alone on the page. */
const PriceLine = ({
  as: Frame = Touchable,
  title,
  detail,
  note,
  series,
  unit,
  onPress,
  children,
}) => {
  const text = useSeriesText();
  return (
    <Frame onPress={onPress} style={styles.line}>
      <Column
        style={[
          styles.words,
          { flexBasis: LEAST_WORDS_WIDTH * useFontScale() },
        ]}
      >
        <Text variant="strong">{title}</Text>
        {detail && (
          <Text variant="caption" color="soft">
            {detail}
          </Text>
        )}
        <AgeNote series={series} text={note} />
        {children}
      </Column>
      <Column gap={4} style={styles.figures}>
        <Price dollars={series.latestPrice} suffix={text.per(unit)} />
        <ChangeBadge change={series.changePct} style={styles.change} />
      </Column>
    </Frame>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  figures: { marginLeft: 'auto', alignItems: 'flex-end' },
  change: { alignSelf: 'flex-end' },
});

export default PriceLine;
