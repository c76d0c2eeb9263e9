import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { unbrokenRuns } from './chartLayout';

// With more points than this, their dots would run into one another.
const MAX_DOTTED = 26;

const lineThrough = dots => `M${dots.map(({ x, y }) => `${x} ${y}`).join('L')}`;

/** A price chart's grid, line and dots, with the `chosen` dot ringed. `children` are the axes' labels. */
const ChartDrawing = ({
  width,
  height,
  plot,
  layout,
  frequency,
  chosen,
  children,
}) => {
  const { accent, card, divider, outline } = useColors();
  const runs = unbrokenRuns(layout.dots, frequency);
  const lines = runs.filter(run => run.length > 1);
  const gaps = runs.slice(1).map((run, index) => [runs[index].at(-1), run[0]]);
  const dotted = layout.dots.length <= MAX_DOTTED ? layout.dots : gaps.flat();
  const areaUnder = run => `${lineThrough(run)}V${plot.bottom}H${run[0].x}Z`;

  return (
    <Svg width={width} height={height}>
      {layout.levels.map(({ price, y }) => (
        <Line
          key={price}
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={divider}
        />
      ))}
      {layout.dates.map(({ date, x }) => (
        <Line
          key={date}
          x1={x}
          x2={x}
          y1={plot.bottom}
          y2={plot.bottom + 4}
          stroke={outline}
        />
      ))}
      <Path
        d={lines.map(areaUnder).join('')}
        fill={outline}
        fillOpacity={0.18}
      />
      <Line
        x1={chosen.x}
        x2={chosen.x}
        y1={0}
        y2={plot.bottom}
        stroke={outline}
      />
      <G
        fill="none"
        stroke={accent}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={gaps.map(lineThrough).join('')}
          strokeWidth={2}
          strokeDasharray="0.1 6"
        />
        <Path d={lines.map(lineThrough).join('')} strokeWidth={2.5} />
      </G>
      {dotted.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3.2} fill={accent} />
      ))}
      <Circle
        cx={chosen.x}
        cy={chosen.y}
        r={6.5}
        fill={accent}
        stroke={card}
        strokeWidth={2.5}
      />
      {children}
    </Svg>
  );
};

export default ChartDrawing;
