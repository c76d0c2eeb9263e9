import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is in front, Android's Back calls `onBack` instead of leaving it. */
export const useAndroidBack = onBack =>
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => back.remove();
    }, [onBack]),
  );
