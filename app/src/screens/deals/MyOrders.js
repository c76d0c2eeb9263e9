import { ORDER_STATUSES } from '@feria/domain/orderStates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import Loaded from '../../components/Loaded';
import MoreItems from '../../components/MoreItems';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useItems } from '../../hooks/useItems';
import { useUser } from '../../hooks/useUser';
import { useOrdersInfiniteQuery } from '../../store/orders';
import OrderCard from '../market/OrderCard';

// Few enough that the sections below stay within reach.
const PAGE_SIZE = 4;

const FirstOrderInvitation = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Card>
      <Text color="soft">{t('deals.dashboard.noOrders')}</Text>
      <Button
        kind="secondary"
        icon="add"
        label={t('deals.dashboard.postOrder')}
        disabled={!isOnline}
        onPress={() => navigation.push('OrderForm')}
      />
    </Card>
  );
};

const MyOrders = () => {
  const { t } = useTranslation(undefined, { keyPrefix: 'deals.dashboard' });
  const [status, setStatus] = useState();
  const query = useOrdersInfiniteQuery({
    owner: useUser().username,
    status,
    limit: PAGE_SIZE,
  });
  const orders = useItems(query);
  const options = [undefined, ...ORDER_STATUSES].map(value => ({
    value,
    label: t(`statuses.${value ?? 'all'}`),
  }));
  const empty = status ? (
    <Card>
      <Text color="soft">{t('noneInStatus')}</Text>
    </Card>
  ) : (
    <FirstOrderInvitation />
  );
  const hasNone = !status && query.currentData && orders.length === 0;
  return (
    <>
      <SectionTitle>{t('orders')}</SectionTitle>
      {!hasNone && (
        <Chips
          scroll
          label={t('status')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      )}
      <Loaded query={query}>
        {() =>
          orders.length === 0
            ? empty
            : orders.map(order => (
                <OrderCard key={order.id} order={order} showStatus />
              ))
        }
      </Loaded>
      <MoreItems query={query} />
    </>
  );
};

export default MyOrders;
