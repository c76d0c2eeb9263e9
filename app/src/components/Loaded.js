import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { useKeptFresh } from '../hooks/useKeptFresh';
import Banner from './Banner';
import Spinner from './Spinner';
import { hasAnswer } from './Unloaded';

/** A part of a page with a query of its own. `children` is `data => …`, called once there is an answer. */
const Loaded = ({ query, children }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useKeptFresh(query);
  if (hasAnswer(query)) return children(query.currentData);
  if (!query.error || query.isFetching) return <Spinner />;
  if (!isOnline)
    return (
      <Banner
        tone="plain"
        icon="cloud-offline-outline"
        text={t('common.offlineHint')}
      />
    );
  return (
    <Banner
      tone="plain"
      text={t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
};

export default Loaded;
