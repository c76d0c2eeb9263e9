import { isOutdated } from '@feria/domain/prices';
import Banner from '../../components/Banner';
import { useSeriesText } from './useSeriesText';

/** Says what the clock means, above a list in which one of the `crops` has it. */
const OutdatedNotice = ({ crops }) => {
  const { clockMeaning } = useSeriesText();
  const now = Date.now();
  return (
    crops.some(crop => isOutdated(crop.latestDate, now)) && (
      <Banner icon="time-outline" text={clockMeaning} />
    )
  );
};

export default OutdatedNotice;
