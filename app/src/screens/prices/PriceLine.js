import { directionOf, isOutdated } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Price from '../../components/Price';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import ChangeBadge from './ChangeBadge';
import PeriodNote from './PeriodNote';
import { useSeriesText } from './useSeriesText';

const useSpokenPrice = ({ title, detail, series, unit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useSeriesText();
  const { latestPrice, latestDate, changePct } = series;
  return [
    title,
    t('prices.spoken.price', {
      price: format.money(latestPrice),
      per: t(`prices.per.${unit}`),
    }),
    changePct !== null &&
      t(`prices.spoken.${directionOf(changePct)}`, {
        percent: format.number(Math.abs(changePct), 1),
      }),
    detail,
    text.period(series),
    text.publisher(series),
    isOutdated(latestDate, Date.now()) && t('prices.outdated'),
  ]
    .filter(Boolean)
    .join('. ');
};

/** A series' latest price and change, as one button. `as` is Card where it stands alone on the page. */
const PriceLine = ({ as: Frame = Touchable, onPress, children, ...line }) => {
  const { t } = useTranslation();
  const { title, detail, series, unit } = line;
  return (
    <Frame label={useSpokenPrice(line)} onPress={onPress}>
      <Row wrap>
        <Column style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="soft">
            {detail}
          </Text>
          <PeriodNote series={series} />
          {children}
        </Column>
        <Column gap={4} style={styles.figures}>
          <Price
            dollars={series.latestPrice}
            suffix={`/${t(`prices.units.${unit}`)}`}
          />
          <ChangeBadge change={series.changePct} style={styles.change} />
        </Column>
      </Row>
    </Frame>
  );
};

const styles = StyleSheet.create({
  // With less room than this, the figures move under the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  figures: { marginLeft: 'auto', alignItems: 'flex-end' },
  change: { alignSelf: 'flex-end' },
});

export default PriceLine;
