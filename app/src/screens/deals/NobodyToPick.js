import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { useCloseOrder } from '../market/useCloseOrder';

const NobodyToPick = ({ orderId, haveDeclined }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const close = useCloseOrder(
    orderId,
    () => navigation.isFocused() && navigation.goBack(),
  );
  return (
    <EmptyState
      icon="people-outline"
      title={t('deals.picker.nobody')}
      text={t(
        haveDeclined ? 'deals.picker.allDeclined' : 'deals.picker.nobodyYet',
      )}
      action={close}
    />
  );
};

export default NobodyToPick;
