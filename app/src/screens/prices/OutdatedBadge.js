import { isOutdated } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';

const OutdatedBadge = ({ series }) => {
  const { t } = useTranslation();
  return (
    isOutdated(series.latestDate, Date.now()) && (
      <Badge tone="warning" icon="time-outline" label={t('prices.outdated')} />
    )
  );
};

export default OutdatedBadge;
