import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOnLeaving } from '../hooks/useCloseOnLeaving';
import { SPACE, themedStyles } from '../theme';
import IconButton from './IconButton';
import Photo from './Photo';
import Row from './Row';
import Text from './Text';

/** One photo over the whole screen. `onIndex(null)` closes it. */
const PhotoViewer = ({ photos, index, onIndex }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const count = photos.length;
  const label = t('common.photos.numbered', { number: index + 1, count });
  const close = () => onIndex(null);
  useCloseOnLeaving(close);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={close}
    >
      <View
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Row spread style={styles.bar}>
          <Text variant="strong" color="onPhoto">
            {label}
          </Text>
          <IconButton
            onHeader
            icon="close"
            label={t('common.close')}
            onPress={close}
          />
        </Row>
        <View style={styles.stage}>
          {/* The thumbnail is already on the phone, and shows until the full photo covers it. */}
          <Photo
            small
            url={photos[index]}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.clear]}
          />
          <Photo
            key={index}
            url={photos[index]}
            label={label}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.clear]}
          />
        </View>
        {count > 1 && (
          <Row spread style={styles.bar}>
            <IconButton
              onHeader
              icon="chevron-back"
              label={t('common.photos.previous')}
              onPress={() => onIndex((index + count - 1) % count)}
            />
            <IconButton
              onHeader
              icon="chevron-forward"
              label={t('common.photos.next')}
              onPress={() => onIndex((index + 1) % count)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  bar: { padding: SPACE.page },
  stage: { flex: 1 },
  clear: { backgroundColor: 'transparent' },
}));

export default PhotoViewer;
