import { useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme';

/** Dims the screen under a sheet or a dialog. A tap outside, Android's Back and Escape all close it. */
const Overlay = ({
  label,
  onClose,
  animationType = 'fade',
  style,
  children,
}) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // A keyboard that was open before would lie over the buttons: only one that opens later is made room for.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: top + 24 }, style]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));

export default Overlay;
