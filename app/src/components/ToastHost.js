import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, RADIUS, SPACE, themedStyles } from '../theme';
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

// The app has a host, and so has each open sheet or dialog, which would hide the app's. The last is in front.
const hosts = [];
let current = null;
let timer;

const present = toast => {
  current = hosts.length > 0 ? toast : null;
  if (!current) clearTimeout(timer);
  hosts.forEach(draw => draw(draw === hosts.at(-1) ? current : null));
};

/** A short message that leaves by itself. `tone` is good, bad or plain. */
export const showToast = (text, tone = 'plain') => {
  const keyboardHeight = Keyboard.isVisible() ? Keyboard.metrics().height : 0;
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timer);
  timer = setTimeout(() => present(null), readingTimeMs(text));
  present({ text, tone, keyboardHeight });
};

const ToastHost = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    hosts.push(setToast);
    present(current);
    return () => {
      hosts.splice(hosts.indexOf(setToast), 1);
      present(current);
    };
  }, []);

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
    alignSelf: 'center',
    width: '92%',
    maxWidth: MAX_WIDTH - 2 * SPACE.page,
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
