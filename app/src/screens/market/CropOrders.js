import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import MoreItems from '../../components/MoreItems';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useItems } from '../../hooks/useItems';
import { useAsUser } from '../../hooks/useUser';
import { useOrdersInfiniteQuery } from '../../store/orders';
import OrderCard from './OrderCard';

const PER_PAGE = 5;

const CropOrders = ({ cropId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const asUser = useAsUser();
  const isOnline = useIsOnline();
  const query = useOrdersInfiniteQuery({ cropId, limit: PER_PAGE });
  const orders = useItems(query);
  return (
    <>
      <Button
        label={t('market.ofCrop.create')}
        disabled={!isOnline}
        onPress={() => asUser(() => navigation.push('OrderForm', { cropId }))}
      />
      <SectionTitle>{t('market.ofCrop.title')}</SectionTitle>
      <Loaded query={query}>
        {() =>
          orders.length === 0 ? (
            <Text color="soft" centered>
              {t('market.ofCrop.none')}
            </Text>
          ) : (
            orders.map(order => <OrderCard key={order.id} order={order} />)
          )
        }
      </Loaded>
      <MoreItems query={query} />
    </>
  );
};

export default CropOrders;
