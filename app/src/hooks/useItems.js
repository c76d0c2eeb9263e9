import { useMemo } from 'react';

/** The items of every loaded page of a list query. */
export const useItems = query => {
  const pages = query?.currentData?.pages;
  return useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
};
