import { useSelector } from 'react-redux';
import { hasAnswer } from '../../components/Unloaded';
import { useCrops } from '../../hooks/useCrops';
import { usePriceHistoryQuery } from '../../store/crops';
import { selectSettings } from '../../store/settings';

/**
 * `{ query, history, crop, series }` of the series asked for, or else of her province's headline. While the history is
 * out of reach, `crop` and `series` come from the crop list, so the price shows at once and offline.
 */
export const useCropPrices = ({ cropId, seriesId }) => {
  const { province } = useSelector(selectSettings);
  const listed = useCrops().cropById(cropId);
  const query = usePriceHistoryQuery(
    seriesId ? { cropId, series: seriesId } : { cropId, province },
  );
  if (hasAnswer(query)) {
    const history = query.currentData;
    return { query, history, crop: history, series: history.series };
  }
  const isListed =
    listed?.sourceSeries && (!seriesId || seriesId === listed.sourceSeries);
  return {
    query,
    history: null,
    crop: listed,
    series: isListed ? listed : null,
  };
};
