import { CANTONS } from '@feria/domain/places';
import { Fragment } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { FONTS, useColors } from '../../../theme';
import { ECUADOR_OUTLINE } from './ecuadorOutline';
import { isInView, project } from './viewport';

const RINGS = ECUADOR_OUTLINE.map(ring =>
  ring.split(/\s+/).map(pair => {
    const [lng, lat] = pair.split(',').map(Number);
    return { lat, lng };
  }),
);

// A province's capital has the first of its cantons' codes, and the first claim to room.
const TOWNS = [...CANTONS].sort((a, b) => a.code.slice(2) - b.code.slice(2));
const ROOM = { x: 84, y: 46 };

const shortName = canton => canton.name.replace(/ \(.*/, '');

const townsWithRoom = (markers, at, size) => {
  const taken = [...markers];
  for (const town of TOWNS.map(canton => ({ ...canton, ...at(canton) }))) {
    const isCrowded = taken.some(
      ({ x, y }) =>
        Math.abs(x - town.x) < ROOM.x && Math.abs(y - town.y) < ROOM.y,
    );
    if (isInView(town, size) && !isCrowded) taken.push(town);
  }
  return taken.slice(markers.length);
};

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
  const name = { textAnchor: 'middle', fontSize: 11 };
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
      {townsWithRoom(markers, at, size).map(town => (
        <Fragment key={town.code}>
          <Circle cx={town.x} cy={town.y} r={2} fill={colors.soft} />
          <SvgText
            {...name}
            x={town.x}
            y={town.y + 14}
            fontFamily={FONTS.regular}
            fill={colors.soft}
          >
            {shortName(town)}
          </SvgText>
        </Fragment>
      ))}
      {markers
        .filter(marker => marker.canton)
        .map(({ key, canton, x, y }) => (
          <SvgText
            key={key}
            {...name}
            x={x}
            y={y + 27}
            fontFamily={FONTS.bold}
            fill={colors.text}
          >
            {shortName(canton)}
          </SvgText>
        ))}
    </Svg>
  );
};

export default Land;
