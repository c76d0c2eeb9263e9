import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

const LINKS = {
  Settings: { icon: 'settings-outline', area: 'settings' },
  EditProfile: { icon: 'create-outline', area: 'edit' },
  ChangeUsername: { icon: 'at-outline', area: 'username' },
  ChangePassword: { icon: 'key-outline', area: 'password' },
  NotificationSettings: {
    icon: 'notifications-outline',
    area: 'notifications',
  },
  Admin: { icon: 'shield-checkmark-outline', area: 'moderation' },
  About: { icon: 'information-circle-outline', area: 'about' },
  DeleteAccount: { icon: 'trash-outline', area: 'deletion', tone: 'bad' },
};

/** `{ icon, tone, title, onPress }` of a control that opens one of the account's screens. */
export const useLink = screen => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { area, ...look } = LINKS[screen];
  return {
    ...look,
    title: t(`account.${area}.title`),
    onPress: () => navigation.navigate(screen),
  };
};
