import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from './useIsOnline';

const FRESH_FOR_MS = 20_000;

const needsLoading = query => {
  if (!query || query.isUninitialized || query.isFetching) return false;
  // A reload keeps only the first page, which would lose her place in a long list.
  if (query.data?.pages?.length > 1) return false;
  return query.isError || Date.now() - query.fulfilledTimeStamp > FRESH_FOR_MS;
};

/** Loads a query again when she returns to its screen or to the app, and when the signal comes back. */
export const useKeptFresh = query => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refresh = useEffectEvent(() => {
    if (navigation.isFocused() && needsLoading(query)) query.refetch();
  });

  // Not on mounting: the query loads itself then, and cannot be reloaded before its owner's effect has started it.
  const wasOnline = useRef(isOnline);
  useEffect(() => {
    if (isOnline && !wasOnline.current) refresh();
    wasOnline.current = isOnline;
  }, [isOnline]);

  useEffect(() => {
    if (!isOnline) return undefined;
    const stopWatchingFocus = navigation.addListener('focus', () => refresh());
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && refresh(),
    );
    return () => {
      stopWatchingFocus();
      foreground?.remove();
    };
  }, [navigation, isOnline]);
};
