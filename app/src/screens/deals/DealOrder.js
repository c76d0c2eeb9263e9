import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import { useOrderQuery } from '../../store/orders';
import OrderCard from '../market/OrderCard';
import { useDealSubject } from './useDealTexts';

const ORDER_STATUS_IN = {
  requested: 'pending_completion',
  confirmed: 'completed',
};

const DealOrder = ({ deal }) => {
  const { t } = useTranslation();
  const subject = useDealSubject(deal);
  const isGone = deal.orderTitle === null;
  const query = useOrderQuery(deal.orderId, { skip: isGone });
  if (isGone)
    return (
      <Card>
        <ListRow
          icon="document-outline"
          title={subject}
          subtitle={t('deals.orderGone')}
        />
      </Card>
    );
  // The order reloads a moment after each step of the deal, which already tells its status.
  const status = ORDER_STATUS_IN[deal.status];
  return (
    <Loaded query={query}>
      {order => (
        <OrderCard
          showStatus
          order={status && query.isFetching ? { ...order, status } : order}
        />
      )}
    </Loaded>
  );
};

export default DealOrder;
