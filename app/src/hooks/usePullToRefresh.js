import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../theme';

/** A scroll view's `refreshControl`. Its spinner shows for her own pull, not for a refresh behind the page. */
export const usePullToRefresh = reload => {
  const { accent, card } = useColors();
  const [isPulled, setIsPulled] = useState(false);
  const pull = async () => {
    setIsPulled(true);
    await reload();
    setIsPulled(false);
  };
  if (!reload) return undefined;
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pull}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
};
