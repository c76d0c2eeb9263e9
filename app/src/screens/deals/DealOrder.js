import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { hasAnswer } from '../../components/Unloaded';
import { useKeptFresh } from '../../hooks/useKeptFresh';
import { useOrder } from '../../store/orders';
import OrderCard from '../market/OrderCard';
import { useDealSubject } from './useDealTexts';

const ORDER_STATUS_IN = {
  requested: 'pending_completion',
  confirmed: 'completed',
};

/** The order's card or, while that is missing, what the deal itself knows of it. */
const DealOrder = ({ deal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = useDealSubject(deal);
  const { orderId, orderTitle } = deal;
  const isGone = orderTitle === null;
  const query = useOrder(orderId, { skip: isGone });
  useKeptFresh(query);

  if (isGone || !hasAnswer(query)) {
    const row = isGone
      ? { title: subject, subtitle: t('deals.orderGone') }
      : {
          title: orderTitle,
          subtitle: subject,
          onPress: () => navigation.push('Order', { orderId }),
        };
    return (
      <Card>
        <ListRow icon="document-outline" {...row} />
      </Card>
    );
  }

  const order = query.currentData;
  // The order reloads a moment after each step of the deal, which already tells its status.
  const status = order.status !== 'hidden' && ORDER_STATUS_IN[deal.status];
  return <OrderCard showStatus order={status ? { ...order, status } : order} />;
};

export default DealOrder;
