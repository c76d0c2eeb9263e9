import { cantonByCode } from '@feria/domain/places';
import { useRef, useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import Touchable from '../../../components/Touchable';
import { FONTS, TOUCH, useColors } from '../../../theme';
import { ECUADOR_OUTLINE } from './ecuadorOutline';
import MarkerFace from './MarkerFace';
import { dragged, project } from './viewport';

const RINGS = ECUADOR_OUTLINE.map(ring =>
  ring.split(/\s+/).map(pair => {
    const [lng, lat] = pair.split(',').map(Number);
    return { lat, lng };
  }),
);

const DRAG_FROM = 8;

// Follows the finger from where the map was when the drag began.
const useDrag = (viewport, onViewport) => {
  const current = useRef(viewport);
  current.current = viewport;
  const [responder] = useState(() => {
    let start;
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.hypot(dx, dy) > DRAG_FROM,
      onPanResponderGrant: () => (start = current.current),
      onPanResponderMove: (_event, gesture) =>
        onViewport(dragged(start, gesture)),
    });
  });
  return responder.panHandlers;
};

/** The map for where there is no other: the country's outline, with the markers' towns named. */
const OutlineMap = ({ viewport, onViewport, size, markers, position }) => {
  const colors = useColors();
  const dragHandlers = useDrag(viewport, onViewport);
  const at = point => project(point, viewport, size);
  const outline = RINGS.map(
    ring =>
      `M${ring
        .map(at)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L')}Z`,
  );

  return (
    <View
      style={[styles.map, { backgroundColor: colors.tile }]}
      {...dragHandlers}
    >
      <Svg aria-hidden {...size}>
        <Path
          d={outline.join('')}
          fill={colors.card}
          stroke={colors.outline}
          strokeLinejoin="round"
        />
        <Circle
          cx={at(position).x}
          cy={at(position).y}
          r={26}
          fill={colors.tones.info.fill}
          stroke={colors.tones.info.ink}
        />
        {markers
          .filter(marker => marker.canton)
          .map(({ key, canton, x, y }) => (
            <SvgText
              key={key}
              x={x}
              y={y + 27}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={11}
              fill={colors.text}
            >
              {cantonByCode(canton).name.replace(/ \(.*/, '')}
            </SvgText>
          ))}
      </Svg>
      {markers.map(marker => (
        <Touchable
          key={marker.key}
          label={marker.label}
          onPress={marker.onPress}
          style={[styles.marker, { left: marker.x, top: marker.y }]}
        >
          <MarkerFace marker={marker} />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, userSelect: 'none' },
  marker: {
    position: 'absolute',
    marginLeft: -TOUCH / 2,
    marginTop: -TOUCH / 2,
  },
});

export default OutlineMap;
