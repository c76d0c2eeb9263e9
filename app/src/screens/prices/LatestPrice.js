import { isPack, priceIn, WEIGHT_UNITS } from '@feria/domain/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Price from '../../components/Price';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import ChangeBadge from './ChangeBadge';
import Figures from './Figures';
import OutdatedBadge from './OutdatedBadge';
import { useSeriesText } from './useSeriesText';

/** A series' latest price, large, with its change, its age and the same price in the other units. */
const LatestPrice = ({ crop, series }) => {
  const { t } = useTranslation();
  const text = useSeriesText();
  const { unit, kgPerUnit } = crop;
  const period = text.period(series);
  const periods = series.previousDate
    ? t('prices.against', {
        period,
        previous: text.period(series, series.previousDate),
      })
    : period;
  const box =
    isPack(unit) &&
    text.pack(t(`market.units.${unit}`, { count: 1 }), kgPerUnit);
  const conversions = WEIGHT_UNITS.filter(other => other !== unit).map(
    other => ({
      label: t(`prices.per.${other}`),
      dollars: priceIn(series.latestPrice / kgPerUnit, other),
    }),
  );

  return (
    <>
      <Column gap={4}>
        <Row wrap spread>
          <Price
            variant="hero"
            dollars={series.latestPrice}
            suffix={t(`market.per.${unit}`)}
          />
          <ChangeBadge change={series.changePct} style={styles.change} />
        </Row>
        <Text variant="caption" color="soft">
          {dotted(
            periods,
            series.changePct === null && t('prices.noPrevious'),
            box,
          )}
        </Text>
        <OutdatedBadge series={series} />
      </Column>
      <Card inset style={styles.conversions}>
        <Figures figures={conversions} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  change: { alignSelf: 'center' },
  conversions: { paddingVertical: 8 },
});

export default LatestPrice;
