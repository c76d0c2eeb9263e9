import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOnLeaving } from '../hooks/useCloseOnLeaving';
import {
  MAX_TEXT_SCALE,
  MAX_WIDTH,
  RADIUS,
  SPACE,
  themedStyles,
} from '../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import Scroller from './Scroller';
import Text from './Text';

/** A panel from the foot of the screen, open while it is rendered. A `tall` one holds a list that scrolls by itself. */
const Sheet = ({ title, onClose, footer, tall, children }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  useCloseOnLeaving(onClose);
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <View
        style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}
      >
        <Row style={styles.top}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.tall}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        {tall ? (
          children
        ) : (
          <Scroller contentStyle={styles.content}>{children}</Scroller>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
};

const useStyles = themedStyles(colors => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  top: { paddingLeft: 20, paddingRight: 10, paddingVertical: 10 },
  content: { gap: SPACE.gap, paddingHorizontal: 20, paddingBottom: 20 },
  footer: {
    padding: SPACE.gap,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));

export default Sheet;
