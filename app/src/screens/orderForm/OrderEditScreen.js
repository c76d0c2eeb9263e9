import { useTranslation } from 'react-i18next';
import Header from '../../components/Header';
import Page from '../../components/Page';
import { showToast } from '../../components/ToastHost';
import { hasAnswer } from '../../components/Unloaded';
import { useEditOrderMutation, useOrderQuery } from '../../store/orders';
import OrderEditor from './OrderEditor';

const OrderEditScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  const [editOrder] = useEditOrderMutation();
  const kind = query.currentData?.kind;
  const header = (
    <Header
      title={t('orderForm.editTitle')}
      subtitle={kind && t(`market.kinds.${kind}`)}
    />
  );
  if (!hasAnswer(query)) return <Page header={header} query={query} />;

  const save = async order => {
    await editOrder({ ...order, id: orderId }).unwrap();
    showToast(t('orderForm.saved'), 'good');
    if (navigation.isFocused()) navigation.popTo('Order', { orderId });
  };

  return (
    <OrderEditor
      header={header}
      start={query.currentData}
      draftKey={`order/${orderId}`}
      isKindFixed
      saveLabel={t('common.save')}
      onSave={save}
    />
  );
};

export default OrderEditScreen;
