import { usePriceHistoryQuery } from '../store/crops';
import { useCrops } from './useCrops';

/**
 * A crop's official price in a province, shaped like an order's `reference`, or null. Until the server answers, and
 * offline, it is the price in the crop list, which names its own place.
 */
export const useReference = ({ cropId, province }) => {
  const crop = useCrops().cropById(cropId);
  const { currentData } = usePriceHistoryQuery(
    { cropId, province: province || undefined },
    { skip: !crop },
  );
  if (!crop?.latestPrice) return null;
  const series = currentData?.series ?? { ...crop, id: crop.sourceSeries };
  const { unit, kgPerUnit } = crop;
  return {
    ...series,
    unit,
    kgPerUnit,
    usdPerKg: series.latestPrice / kgPerUnit,
  };
};
