import { isOutdated } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** Says what the clock means, above a list in which one of the `crops` has it. */
const OutdatedNotice = ({ crops }) => {
  const { t } = useTranslation();
  const now = Date.now();
  return (
    crops.some(crop => isOutdated(crop.latestDate, now)) && (
      <Banner icon="time-outline" text={t('prices.notices.outdated')} />
    )
  );
};

export default OutdatedNotice;
