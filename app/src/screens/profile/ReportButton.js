import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useAsUser } from '../../hooks/useUser';

const ReportButton = ({ profile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const asUser = useAsUser();
  const report = () =>
    navigation.push('Report', { targetType: 'user', targetId: profile.id });
  return (
    <IconButton
      onHeader
      icon="flag-outline"
      label={t('profile.report')}
      onPress={() => asUser(report)}
    />
  );
};

export default ReportButton;
