import { formatMonthName } from '@feria/domain/format';
import { useState } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../components/scalable';
import { G, Text as SvgText } from 'react-native-svg';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';
import {
  FONTS,
  MAX_TEXT_SCALE,
  RADIUS,
  themedStyles,
  useColors,
} from '../../theme';
import ChartDrawing from './ChartDrawing';
import { layOutChart, nearestDot, priceTicks } from './chartLayout';
import { useChartSummary } from './useChartSummary';
import { useSeriesText } from './useSeriesText';

const HEIGHT = 176;
const LABEL_SIZE = 13;
// A character's usual width, as a share of the font's size.
const CHARACTER = 0.58;

/** A series' points over time. The latest is read out above it until a finger chooses another. */
const PriceChart = ({ series, points }) => {
  const format = useFormat();
  const text = useSeriesText();
  const styles = useStyles();
  const { soft } = useColors();
  const [width, setWidth] = useState(240);
  const [touchedDate, setTouchedDate] = useState(null);

  const fontSize = LABEL_SIZE * Math.min(useFontScale(), MAX_TEXT_SCALE);
  const widthOf = label => label.length * fontSize * CHARACTER;
  const prices = priceTicks(points.map(point => point.price));
  const priceLabel = price =>
    format.money(price, prices.every(Number.isInteger) ? 0 : 2);
  const plot = {
    left: widthOf(priceLabel(prices.at(-1))) + 8,
    right: width,
    top: fontSize,
    bottom: HEIGHT - fontSize - 12,
  };
  const { frequency } = series;
  const dateLabelWidth = widthOf(text.period(series)) + fontSize;
  const layout = layOutChart({
    points,
    frequency,
    prices,
    plot,
    dateLabelWidth,
  });
  const chosen =
    layout.dots.find(dot => dot.date === touchedDate) ?? layout.dots.at(-1);

  // The year is written only where it changes.
  const dateLabel = (date, index) =>
    date.slice(0, 4) === layout.dates[index - 1]?.date.slice(0, 4)
      ? formatMonthName(date, format.language)
      : text.period(series, date);
  const touch = ({ nativeEvent }) =>
    setTouchedDate(nearestDot(layout.dots, nativeEvent.locationX).date);

  return (
    <View
      accessible
      role="img"
      aria-label={useChartSummary(series, points)}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width && setWidth(nativeEvent.layout.width)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      style={styles.chart}
    >
      <View style={styles.track}>
        <View style={{ flex: chosen.x }} />
        <Text
          variant="label"
          color="onInverse"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.readOut}
        >
          {dotted(text.period(series, chosen.date), format.money(chosen.price))}
        </Text>
        <View style={{ flex: width - chosen.x }} />
      </View>
      <ChartDrawing
        {...{ width, plot, layout, frequency, chosen }}
        height={HEIGHT}
      >
        <G fill={soft} fontFamily={FONTS.regular} fontSize={fontSize}>
          {layout.levels.map(({ price, y }) => (
            <SvgText
              key={price}
              x={plot.left - 6}
              y={y + fontSize / 3}
              textAnchor="end"
            >
              {priceLabel(price)}
            </SvgText>
          ))}
          {layout.dates.map(({ date, x }, index) => {
            const label = dateLabel(date, index);
            return (
              <SvgText
                key={date}
                x={Math.min(x, width - widthOf(label) / 2)}
                y={HEIGHT - 4}
                textAnchor="middle"
              >
                {label}
              </SvgText>
            );
          })}
        </G>
      </ChartDrawing>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  // A touch must land on this view, so that its position is measured from the chart's corner.
  chart: { pointerEvents: 'box-only', userSelect: 'none' },
  track: { flexDirection: 'row' },
  readOut: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.inverse,
  },
}));

export default PriceChart;
