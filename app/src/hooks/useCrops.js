import { createCropSearch, cropName } from '@feria/domain/cropSearch';
import { sortedByName } from '@feria/domain/text';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useCropsQuery } from '../store/crops';
import { useFormat } from './useFormat';

const NONE = [];

const ONLY_THE_CROPS = {
  selectFromResult: ({ data }) => ({ items: data?.items ?? NONE }),
};

// Made once for all the cards that ask.
const catalogueOf = weakMapMemoize((items, language) => {
  const byId = new Map(items.map(crop => [crop.id, crop]));
  return {
    crops: sortedByName(items, crop => cropName(crop, language)),
    cropById: id => byId.get(id),
    nameOf: id => (byId.has(id) ? cropName(byId.get(id), language) : ''),
  };
});

/** The crop list's query, for a part that makes do with the answer that is already there. */
export const useLoadedCrops = options =>
  useCropsQuery(undefined, { refetchOnMountOrArgChange: false, ...options });

/** `{ crops, cropById(id), nameOf(id) }`, by name. Until the list has loaded there are no crops and names are ''. */
export const useCrops = () =>
  catalogueOf(useLoadedCrops(ONLY_THE_CROPS).items, useFormat().language);

/** Returns `search(text)` over `crops`. */
export const useCropSearch = crops => {
  const { language } = useFormat();
  return useMemo(() => createCropSearch(crops, language), [crops, language]);
};
