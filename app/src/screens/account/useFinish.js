import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/ToastHost';

/** Returns `finish(message)`, for a form that was saved: says so, and closes its screen unless she has already left. */
export const useFinish = () => {
  const navigation = useNavigation();
  return message => {
    showToast(message, 'good');
    if (navigation.isFocused()) navigation.goBack();
  };
};
