import { useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme';
import OverlayWindow from './OverlayWindow';
import ToastHost from './ToastHost';

/** Dims the screen under a sheet or a dialog. A tap outside, Android's Back and Escape all close it. */
const Overlay = ({ label, onClose, style, children }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // A keyboard that was open before would lie over the buttons: only one that opens later is made room for.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <OverlayWindow label={label} onClose={onClose}>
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
        <ToastHost />
      </KeyboardAvoidingView>
    </OverlayWindow>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));

export default Overlay;
