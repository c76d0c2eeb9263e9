import { useRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUTES } from '../navigation/routes';

/** The room to leave for the phone's home bar, which the tab bar leaves wherever it shows. */
export const useBottomInset = () => {
  const { bottom } = useSafeAreaInsets();
  return ROUTES[useRoute().name].hidesTabs ? bottom : 0;
};
