import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme';

const Spinner = () => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().accent}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({ spinner: { padding: 24 } });

export default Spinner;
