import { Fragment } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { FONTS, useColors } from '../../../theme';
import { ECUADOR_OUTLINE } from './ecuadorOutline';
import { FONT_SIZE, placeLabels } from './labels';
import { project } from './viewport';

const RINGS = ECUADOR_OUTLINE.map(ring =>
  ring.split(/\s+/).map(pair => {
    const [lng, lat] = pair.split(',').map(Number);
    return { lat, lng };
  }),
);

const ANCHORS = ['end', 'middle', 'start'];

/** The country's outline, where she is, the names of the markers' cantons, and other towns where they fit. */
const Land = ({ viewport, size, markers, position }) => {
  const colors = useColors();
  const at = point => project(point, viewport, size);
  const outline = RINGS.map(
    ring =>
      `M${ring
        .map(at)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L')}Z`,
  );
  const here = at(position);
  return (
    <Svg aria-hidden {...size}>
      <Path
        d={outline.join('')}
        fill={colors.land}
        stroke={colors.outline}
        strokeLinejoin="round"
      />
      <Circle
        cx={here.x}
        cy={here.y}
        r={18}
        fill={colors.tones.info.ink}
        opacity={0.3}
      />
      <Circle cx={here.x} cy={here.y} r={5} fill={colors.tones.info.ink} />
      {placeLabels(markers, viewport, size).map(
        ({ code, text, x, y, width, across, dot }) => (
          <Fragment key={code}>
            {dot && <Circle cx={dot.x} cy={dot.y} r={2} fill={colors.soft} />}
            <SvgText
              x={x - (across * width) / 2}
              y={y + FONT_SIZE / 3}
              textAnchor={ANCHORS[across + 1]}
              fontSize={FONT_SIZE}
              fontFamily={dot ? FONTS.regular : FONTS.bold}
              fill={dot ? colors.soft : colors.text}
            >
              {text}
            </SvgText>
          </Fragment>
        ),
      )}
    </Svg>
  );
};

export default Land;
