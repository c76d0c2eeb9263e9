import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';

const SettingsButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      onHeader
      icon="settings-outline"
      label={t('account.settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
};

export default SettingsButton;
