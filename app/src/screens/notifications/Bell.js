import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import IconButton from '../../components/IconButton';
import { useUser } from '../../hooks/useUser';
import { selectUnreadCount } from '../../store/inbox';

const Bell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectUnreadCount);
  if (!useUser()) return null;
  return (
    <IconButton
      onHeader
      icon="notifications-outline"
      count={count}
      label={t(count > 0 ? 'notifications.bell' : 'notifications.title', {
        unread: count,
      })}
      onPress={() => navigation.push('Notifications')}
    />
  );
};

export default Bell;
