import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import { useOrderQuery } from '../../store/orders';
import OrderCard from '../market/OrderCard';
import { useDealSubject } from './useDealTexts';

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
  return (
    <Loaded query={query}>
      {order => <OrderCard order={order} showStatus />}
    </Loaded>
  );
};

export default DealOrder;
