import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, NetInfo calls a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection now and at each change. Returns the function that stops it. */
export const watchConnection = onChange => {
  // Null means not known yet, which must not show the offline banner.
  const stopListening = NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
  // iOS sends no change that happened while the app was in the background.
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') NetInfo.refresh();
  });
  return () => {
    stopListening();
    foreground.remove();
  };
};
