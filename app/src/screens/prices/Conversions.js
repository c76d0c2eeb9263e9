import {
  isPack,
  KG_PER_UNIT,
  priceIn,
  WEIGHT_UNITS,
} from '@feria/domain/units';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../components/Text';
import { RADIUS, themedStyles } from '../../theme';
import Figures from './Figures';
import { useSeriesText } from './useSeriesText';

/** A `price` per the crop's unit in the other units, and the weight of the one that is not metric. */
const Conversions = ({ crop: { unit, kgPerUnit }, price }) => {
  const { t } = useTranslation();
  const text = useSeriesText();
  const weighed = isPack(unit) ? unit : 'quintal';
  return (
    <View style={useStyles().frame}>
      <Figures
        figures={WEIGHT_UNITS.filter(other => other !== unit).map(other => ({
          label: t(`prices.per.${other}`),
          dollars: priceIn(price / kgPerUnit, other),
        }))}
      />
      <Text variant="caption" color="soft" centered>
        1 {t(`market.units.${weighed}`, { count: 1 })} ={' '}
        {text.weight(KG_PER_UNIT[weighed] ?? kgPerUnit)}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    gap: 2,
    padding: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));

export default Conversions;
