import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../theme';

const Spinner = () => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.spinner}
    >
      <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
    </View>
  );
};

const styles = StyleSheet.create({ spinner: { padding: 24 } });

export default Spinner;
