import { useRef, useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import Touchable from '../../../components/Touchable';
import { TOUCH, useColors } from '../../../theme';
import Land from './Land';
import MarkerFace from './MarkerFace';
import { dragged } from './viewport';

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

/** The map for a browser, and for an Android with no Maps key. */
const OutlineMap = ({ viewport, onViewport, size, markers, position }) => {
  const colors = useColors();
  const dragHandlers = useDrag(viewport, onViewport);
  return (
    <View
      style={[styles.map, { backgroundColor: colors.sea }]}
      {...dragHandlers}
    >
      <Land
        viewport={viewport}
        size={size}
        markers={markers}
        position={position}
      />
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
