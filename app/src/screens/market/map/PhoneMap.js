import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { NativeMap } from '../../../services/maps';
import { useScheme } from '../../../theme';
import MarkerFace from './MarkerFace';

const CENTRE = { x: 0.5, y: 0.5 };

const toRegion = ({ lat, lng, scale }, { width, height }) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: scale * height,
  longitudeDelta: scale * width,
});

/** The phone's own map, as a view only. */
const PhoneMap = ({ viewport, onViewport, size, markers }) => {
  const map = useRef(null);
  const reported = useRef(viewport);

  // Moving the map to where it has just said that it is would fight her finger.
  useEffect(() => {
    if (viewport !== reported.current)
      map.current?.animateToRegion(toRegion(viewport, size));
  }, [viewport, size]);

  const report = ({ latitude, longitude, longitudeDelta }) => {
    reported.current = {
      lat: latitude,
      lng: longitude,
      scale: longitudeDelta / size.width,
    };
    onViewport(reported.current);
  };

  return (
    <NativeMap.MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(viewport, size)}
      onRegionChangeComplete={report}
      userInterfaceStyle={useScheme()}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(marker => (
        <NativeMap.Marker
          key={marker.key}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTRE}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          <MarkerFace marker={marker} />
        </NativeMap.Marker>
      ))}
    </NativeMap.MapView>
  );
};

export default PhoneMap;
