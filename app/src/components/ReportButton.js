import { useNavigation } from '@react-navigation/native';
import { useAsUser } from '../hooks/useUser';
import IconButton from './IconButton';

/** The flag that opens Report on an order, post, comment or user. A guest signs in first. */
const ReportButton = ({ targetType, targetId, ...button }) => {
  const navigation = useNavigation();
  const asUser = useAsUser();
  const report = () => navigation.push('Report', { targetType, targetId });
  return (
    <IconButton
      icon="flag-outline"
      onPress={() => asUser(report)}
      {...button}
    />
  );
};

export default ReportButton;
