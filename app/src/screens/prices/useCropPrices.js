import { useSelector } from 'react-redux';
import { hasAnswer } from '../../components/Unloaded';
import { useCrops, useLoadedCrops } from '../../hooks/useCrops';
import { usePriceHistoryQuery } from '../../store/crops';
import { selectSettings } from '../../store/settings';

/**
 * The `history` of the series asked for, or else of her province's headline, and its `query`. Until that answers,
 * `crop` and `series` come from the crop list, so the price shows at once and offline. `pageQuery` is their source.
 */
export const useCropPrices = ({ cropId, seriesId }) => {
  const { province } = useSelector(selectSettings);
  const listQuery = useLoadedCrops();
  const crop = useCrops().cropById(cropId);
  const query = usePriceHistoryQuery(
    seriesId ? { cropId, series: seriesId } : { cropId, province },
  );
  if (hasAnswer(query)) {
    const history = query.currentData;
    return {
      pageQuery: query,
      query,
      history,
      crop: history,
      series: history.series,
    };
  }
  const isListed =
    crop?.sourceSeries && (!seriesId || seriesId === crop.sourceSeries);
  return isListed
    ? { pageQuery: listQuery, query, crop, series: crop }
    : { pageQuery: query, query, crop };
};
