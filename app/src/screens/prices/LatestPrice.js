import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Price from '../../components/Price';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import ChangeBadge from './ChangeBadge';
import OutdatedBadge from './OutdatedBadge';
import { useSeriesText } from './useSeriesText';

/** A series' latest price, large, with its change and its age. */
const LatestPrice = ({ series, unit }) => {
  const { t } = useTranslation();
  const text = useSeriesText();
  const period = text.period(series);
  const periods = series.previousDate
    ? t('prices.against', {
        period,
        previous: text.period(series, series.previousDate),
      })
    : dotted(period, series.changePct === null && t('prices.noPrevious'));

  return (
    <Column gap={4}>
      <Row wrap spread>
        <Price
          variant="hero"
          style={styles.price}
          dollars={series.latestPrice}
          suffix={t(`market.per.${unit}`)}
        />
        <ChangeBadge series={series} style={styles.change} />
      </Row>
      <Text variant="caption" color="soft">
        {periods}
      </Text>
      <OutdatedBadge series={series} />
    </Column>
  );
};

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
  change: { alignSelf: 'center' },
});

export default LatestPrice;
