import { cantonByCode, placeName } from '@feria/domain/places';
import { nearestCantons } from '@feria/domain/positions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { NativeMap } from '../../../services/maps';
import { themedStyles } from '../../../theme';
import { placeMarkers } from './markers';
import OutlineMap from './OutlineMap';
import PhoneMap from './PhoneMap';
import { fitTo, zoomed } from './viewport';

const MapView = NativeMap ? PhoneMap : OutlineMap;

const isInGalapagos = ({ lng }) => lng < -85;

// With both the islands and the mainland in view, neither could be read.
const firstViewport = ({ cantons }, position, size) => {
  const points = cantons.map(({ canton }) => cantonByCode(canton));
  const onHerSide = points.filter(
    point => isInGalapagos(point) === isInGalapagos(position),
  );
  return fitTo(onHerSide.length > 0 ? onHerSide : points, size);
};

const OrderMap = ({ places, size, position, onCanton }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [viewport, setViewport] = useState(() =>
    firstViewport(places, position, size),
  );

  const describe = marker => {
    const {
      canton = nearestCantons(marker, 1)[0],
      count,
      orderId,
      isPin,
      isCluster,
    } = marker;
    const label = t(
      `market.map.${(isPin && 'pin') || (isCluster && 'cluster') || 'canton'}`,
      { count, place: placeName(canton.code) },
    );
    const onPress = () => {
      if (orderId) navigation.push('Order', { orderId });
      else if (isCluster) setViewport(zoomed(viewport, 3, marker));
      else onCanton(canton.code);
    };
    return { ...marker, label, onPress };
  };

  const markers = placeMarkers(places, viewport, size).map(describe);
  return (
    <>
      <MapView
        viewport={viewport}
        onViewport={setViewport}
        size={size}
        markers={markers}
        position={position}
      />
      <View style={styles.zoom}>
        <IconButton
          icon="add"
          label={t('market.map.zoomIn')}
          onPress={() => setViewport(zoomed(viewport, 2))}
        />
        <IconButton
          icon="remove"
          label={t('market.map.zoomOut')}
          onPress={() => setViewport(zoomed(viewport, 0.5))}
        />
      </View>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  zoom: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));

export default OrderMap;
