import { useTranslation } from 'react-i18next';
import { showDialog } from '../../components/DialogHost';
import { useAction } from '../../hooks/useAction';
import { useCloseOrderMutation } from '../../store/orders';

/** The props of a button that closes an order, after asking. */
export const useCloseOrder = (orderId, onClosed) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'market.owner' });
  const [closeOrder, busy] = useAction(useCloseOrderMutation);
  const icon = 'lock-closed-outline';

  const onPress = async () => {
    const isSure = await showDialog({
      icon,
      title: t('closeTitle'),
      text: t('closeText'),
      confirmLabel: t('closeYes'),
    });
    if (isSure && (await closeOrder(orderId))) onClosed?.();
  };

  return { icon, label: t('close'), busy, onPress };
};
