import { directionOf, isOutdated } from '@feria/domain/prices';
import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Column from '../../components/Column';
import { PriceText } from '../../components/Price';
import { useFontScale } from '../../components/scalable';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Word, Words } from '../../components/words';
import { useFormat } from '../../hooks/useFormat';
import AgeNote from './AgeNote';
import { DirectionBadge } from './ChangeBadge';
import { useSeriesText } from './useSeriesText';

// With less room than this, the figures move under the words.
const LEAST_WORDS_WIDTH = 104;

const CHANGE = <Word name="change" />;
const NOTE = <Word name="note" />;

const Change = () => (
  <DirectionBadge
    direction={useContext(Words).direction}
    label={CHANGE}
    style={styles.change}
  />
);

const Age = () => (
  <AgeNote isOutdated={useContext(Words).isOutdated}>{NOTE}</AgeNote>
);

const Layout = memo(({ as: Frame, hasDetail, onPress, children }) => (
  <Frame onPress={onPress} style={styles.line}>
    <Column
      style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * useFontScale() }]}
    >
      <Text variant="strong">
        <Word name="title" />
      </Text>
      {hasDetail && (
        <Text variant="caption" color="soft">
          <Word name="detail" />
        </Text>
      )}
      <Age />
      {children}
    </Column>
    <Column gap={4} style={styles.figures}>
      <PriceText amount={<Word name="amount" />} suffix={<Word name="per" />} />
      <Change />
    </Column>
  </Frame>
));

/** A series' latest price and change, as one button. `as` is Card where it stands alone on the page. */
const PriceLine = ({
  as = Touchable,
  title,
  detail,
  note,
  series,
  unit,
  onPress,
  children,
}) => {
  const format = useFormat();
  const text = useSeriesText();
  const words = {
    title,
    detail,
    note,
    amount: format.money(series.latestPrice),
    per: text.per(unit),
    change: text.change(series),
    direction: directionOf(series.changePct),
    isOutdated: isOutdated(series.latestDate, Date.now()),
  };
  return (
    <Words value={words}>
      <Layout
        as={as}
        hasDetail={Boolean(detail)}
        onPress={useLatestCallback(onPress)}
      >
        {children}
      </Layout>
    </Words>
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
