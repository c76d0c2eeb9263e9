import { provinceByCode } from '@feria/domain/places';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useCrops } from '../../hooks/useCrops';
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

/** The priced crops, from the nearest to her province to the farthest: in `sections`, and all together in `crops`. */
export const usePriceList = () => {
  const { query, province, isBehind } = useProvinceQuery();
  const byName = useCrops().crops;
  const arranged = useMemo(() => {
    const sections = sectionsOf(byName, province);
    return { sections, crops: sections.flatMap(({ members }) => members) };
  }, [byName, province]);
  const provinceName = provinceByCode(province)?.name ?? 'Ecuador';
  return { query, province, provinceName, isBehind, ...arranged };
};
