import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showDialog } from '../../components/DialogHost';
import EmptyState from '../../components/EmptyState';
import { useAction } from '../../hooks/useAction';
import { useCloseOrderMutation } from '../../store/orders';

const NobodyToPick = ({ orderId, haveDeclined }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [closeOrder, isClosing] = useAction(useCloseOrderMutation);

  const close = async () => {
    const isSure = await showDialog({
      icon: 'lock-closed-outline',
      title: t('market.owner.closeTitle'),
      text: t('deals.picker.closeText'),
      confirmLabel: t('deals.picker.closeYes'),
    });
    if (isSure && (await closeOrder(orderId)) && navigation.isFocused())
      navigation.goBack();
  };

  return (
    <EmptyState
      icon="people-outline"
      title={t('deals.picker.nobody')}
      text={t(
        haveDeclined ? 'deals.picker.allDeclined' : 'deals.picker.nobodyYet',
      )}
      action={{
        label: t('market.owner.close'),
        busy: isClosing,
        onPress: close,
      }}
    />
  );
};

export default NobodyToPick;
