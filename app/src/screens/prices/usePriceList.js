import { isLocal } from '@feria/domain/priceSeries';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useCrops, useCropSearch } from '../../hooks/useCrops';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCropsQuery } from '../../store/crops';
import { selectSettings } from '../../store/settings';
import { sectionsOf } from './priceSections';

/** The crop list's query, loaded again whenever its answer is for another province than the chosen one. */
const useProvinceQuery = () => {
  const { province } = useSelector(selectSettings);
  const isOnline = useIsOnline();
  const query = useCropsQuery();
  const { data, isFetching, isError, refetch } = query;
  const isBehind = data !== undefined && data.province !== province;
  useEffect(() => {
    if (isBehind && isOnline && !isFetching && !isError) refetch();
  }, [isBehind, isOnline, isFetching, isError, refetch]);
  return { query, province, isBehind };
};

/** The rows of the Prices screen: what a search finds, closest first, or else a category's crops under headings. */
export const usePriceList = ({ text, category }) => {
  const { query, province, isBehind } = useProvinceQuery();
  const { crops } = useCrops();

  const sections = useMemo(
    () => sectionsOf(crops, province),
    [crops, province],
  );
  const nearestFirst = useMemo(
    () => sections.flatMap(({ members }) => members),
    [sections],
  );
  const search = useCropSearch(nearestFirst);

  const sectionRows = ({ id, members }) => {
    const shown = members.filter(
      crop => !category || crop.category === category,
    );
    return shown.length > 0 ? [{ type: 'heading', id }, ...shown] : [];
  };

  return {
    query,
    province,
    isBehind,
    crops: nearestFirst,
    hasLocalPrices: crops.some(crop => isLocal(crop, province)),
    rows: text.trim() ? search(text) : sections.flatMap(sectionRows),
  };
};
