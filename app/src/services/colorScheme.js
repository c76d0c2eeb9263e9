import { Appearance } from 'react-native';

/** Makes the system's own dialogs and keyboard follow the app's theme. */
export const applyColorScheme = theme =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
