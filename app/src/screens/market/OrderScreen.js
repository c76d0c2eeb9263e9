import { allows } from '@feria/domain/orderStates';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Gallery from '../../components/Gallery';
import Page from '../../components/Page';
import PersonRow from '../../components/PersonRow';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { hasAnswer } from '../../components/Unloaded';
import { useUser } from '../../hooks/useUser';
import { useOrder } from '../../store/orders';
import OrderDeal from '../deals/OrderDeal';
import Comments from '../home/Comments';
import ContactButtons from './ContactButtons';
import OrderHeader from './OrderHeader';
import { STATUS_TONES } from './orderLooks';
import OrderSummary from './OrderSummary';
import OwnerActions from './OwnerActions';

const OrderScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const user = useUser();
  const loaded = hasAnswer(query) ? query.currentData : null;
  const isOwn = Boolean(user) && loaded?.ownerId === user.id;
  const isOnlyCard = loaded?.description === undefined;

  const record = ({ completedCount, partners }) =>
    completedCount === 0
      ? t('market.order.noDeals')
      : t('market.order.partners', {
          count: partners,
          deals: t('market.order.deals', { count: completedCount }),
        });

  const footer = order =>
    isOwn
      ? allows(order.status, 'request') && (
          <Button
            icon="checkmark-done"
            label={t('market.owner.request')}
            onPress={() => navigation.push('Counterparty', { orderId })}
          />
        )
      : allows(order.status, 'contact') && <ContactButtons order={order} />;

  return (
    <Page
      query={query}
      header={<OrderHeader order={loaded} isOwn={isOwn} />}
      footer={footer}
    >
      {order => (
        <>
          {order.status !== 'open' && !order.completion && (
            <Banner
              tone={STATUS_TONES[order.status]}
              text={t(`market.order.notices.${order.status}`)}
            />
          )}
          <OrderDeal order={order} />
          <Gallery photos={order.photos} />
          <OrderSummary order={order} />
          {isOnlyCard && query.isFetching && <Spinner />}
          {Boolean(order.description) && (
            <Card title={t('market.order.description')}>
              <Text selectable>{order.description}</Text>
            </Card>
          )}
          {isOwn && <OwnerActions order={order} />}
          <Card>
            <PersonRow
              person={order.owner}
              subtitle={!isOnlyCard && record(order.owner)}
            />
          </Card>
          <Comments
            targetType="order"
            targetId={orderId}
            commentCount={order.commentCount}
            canComment={order.status !== 'hidden'}
          />
          <Text variant="caption" color="soft" centered>
            {t('market.order.noPayments')} {t('market.order.caution')}
          </Text>
        </>
      )}
    </Page>
  );
};

export default OrderScreen;
