import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  good: 'checkmark-circle',
  bad: 'alert-circle',
  plain: 'information-circle',
};
// Above the tab bar or a page's footer.
const LIFT = 92;

const readingTimeMs = text => 2500 + 45 * text.length;

let present = null;

/** A short message that leaves by itself. `tone` is good, bad or plain. */
export const showToast = (text, tone = 'plain') =>
  present({
    text,
    tone,
    keyboardHeight: Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  });

const ToastHost = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    present = setToast;
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), readingTimeMs(toast.text));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View
        role="alert"
        style={[styles.toast, { bottom: bottom + toast.keyboardHeight + LIFT }]}
      >
        <Icon name={ICONS[toast.tone]} size={22} color="onInverse" />
        <Text color="onInverse" style={styles.text}>
          {toast.text}
        </Text>
      </View>
    )
  );
};

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACE.page,
    right: SPACE.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
}));

export default ToastHost;
