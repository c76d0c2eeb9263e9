import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import { useIsOnline } from '../hooks/useIsOnline';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

const isRefused = query => [403, 404].includes(query.error?.status);

/** A kept answer is not shown once the server has said that the thing is gone. */
export const hasAnswer = query =>
  !query || (query.currentData !== undefined && !isRefused(query));

/** What stands in for a page whose query has no answer: loading, offline, gone, or failed. */
const Unloaded = ({ query }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  if (!query.error || query.isFetching) return <Spinner />;
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        text={t('common.offlineHint')}
      />
    );

  const text = format.error(query.error.code);
  if (isRefused(query))
    return (
      <EmptyState icon="help-outline" title={t('common.gone')} text={text} />
    );
  const retry = { label: t('common.retry'), onPress: query.refetch };
  return (
    <EmptyState
      icon="alert-outline"
      title={t('common.loadFailed')}
      text={text}
      action={retry}
    />
  );
};

export default Unloaded;
