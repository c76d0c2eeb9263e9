import { allows } from '@feria/domain/orderStates';
import { formatPhone } from '@feria/domain/phones';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { showDialog } from '../../components/DialogHost';
import Note from '../../components/Note';
import Row from '../../components/Row';
import { showToast } from '../../components/ToastHost';
import { useAction } from '../../hooks/useAction';
import { useDeleteOrderMutation } from '../../store/orders';
import { useCloseOrder } from './useCloseOrder';

const OwnerActions = ({ order: { id: orderId, status, contactPhone } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const close = useCloseOrder(orderId);
  const [deleteOrder, isDeleting] = useAction(useDeleteOrderMutation);

  const remove = async () => {
    const isSure = await showDialog({
      icon: 'trash-outline',
      tone: 'bad',
      title: t('market.owner.deleteTitle'),
      text: t('market.owner.deleteText'),
      confirmLabel: t('market.owner.delete'),
    });
    if (!isSure || !(await deleteOrder(orderId))) return;
    showToast(t('market.owner.deleted'), 'good');
    if (navigation.isFocused()) navigation.goBack();
  };

  const buttons = {
    edit: {
      icon: 'create-outline',
      onPress: () => navigation.push('OrderEdit', { orderId }),
    },
    close,
    repost: {
      icon: 'refresh',
      onPress: () => navigation.push('OrderForm', { copyOf: orderId }),
    },
    delete: {
      icon: 'trash-outline',
      kind: 'danger',
      busy: isDeleting,
      onPress: remove,
    },
  };

  return (
    <Card title={t('market.owner.title')}>
      {allows(status, 'contact') && Boolean(contactPhone) && (
        <Note icon="call-outline">
          {t('market.owner.phone', { phone: formatPhone(contactPhone) })}
        </Note>
      )}
      <Row wrap>
        {Object.entries(buttons)
          .filter(([action]) => allows(status, action))
          .map(([action, button]) => (
            <Button
              key={action}
              small
              grow
              kind="secondary"
              label={t(`market.owner.${action}`)}
              {...button}
            />
          ))}
      </Row>
    </Card>
  );
};

export default OwnerActions;
