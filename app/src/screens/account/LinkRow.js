import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

const LINKS = {
  Settings: { icon: 'settings-outline', area: 'settings' },
  EditProfile: { icon: 'person-outline', area: 'edit' },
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

/** A menu row that opens the screen named `to`, under that screen's title. */
const LinkRow = ({ to, subtitle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { area, ...look } = LINKS[to];
  return (
    <ListRow
      {...look}
      title={t(`account.${area}.title`)}
      subtitle={subtitle}
      onPress={() => navigation.navigate(to)}
    />
  );
};

export default LinkRow;
