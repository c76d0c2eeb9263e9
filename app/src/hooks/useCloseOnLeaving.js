import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A link, a notification or an expired session can open another screen, which a sheet left open would cover. */
export const useCloseOnLeaving = onClose => {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
};
