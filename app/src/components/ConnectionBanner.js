import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useIsOnline } from '../hooks/useIsOnline';
import { SPACE } from '../theme';
import Banner from './Banner';
import { hasAnswer } from './Unloaded';

/** Stands over data that could not be refreshed, and says why. */
const ConnectionBanner = ({ query }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  if (!query || !hasAnswer(query)) return null;

  const date = format.instant(query.fulfilledTimeStamp);
  if (!isOnline)
    return (
      <Banner
        icon="cloud-offline-outline"
        text={t('common.offlineSince', { date })}
        style={styles.banner}
      />
    );
  if (!query.isError) return null;
  const retry = { label: t('common.retry'), onPress: query.refetch };
  return (
    <Banner
      icon="alert-circle-outline"
      text={t('common.refreshFailed', { date })}
      action={retry}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.page, marginTop: 8 },
});

export default ConnectionBanner;
