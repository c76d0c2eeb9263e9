import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ScreenFrame from '../../../components/ScreenFrame';
import Text from '../../../components/Text';
import Unloaded, { hasAnswer } from '../../../components/Unloaded';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useOrderMapQuery } from '../../../store/orders';
import { MAX_TEXT_SCALE, RADIUS, SPACE, themedStyles } from '../../../theme';
import OrderMap from './OrderMap';

/** The marketplace with the map where the list was. */
const MapPage = ({
  header,
  top,
  empty,
  filters,
  position,
  onCanton,
  onClose,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useOrderMapQuery(filters);
  const [size, setSize] = useState(null);
  useAndroidBack(onClose);
  const hasOrders = hasAnswer(query) && query.currentData.total > 0;
  const measure = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  return (
    <ScreenFrame header={header} query={query}>
      <View style={styles.page}>
        {top}
        <View testID="map-frame" onLayout={measure} style={styles.frame}>
          {hasOrders ? (
            size && (
              <OrderMap
                key={JSON.stringify(filters)}
                places={query.currentData}
                size={size}
                position={position}
                onCanton={onCanton}
              />
            )
          ) : (
            <ScrollView>
              {hasAnswer(query) ? empty : <Unloaded query={query} />}
            </ScrollView>
          )}
        </View>
        <Text
          variant="caption"
          color="soft"
          centered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t('market.map.approximate')}
        </Text>
      </View>
    </ScreenFrame>
  );
};

const useStyles = themedStyles(colors => ({
  page: {
    flex: 1,
    gap: 10,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
  },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));

export default MapPage;
