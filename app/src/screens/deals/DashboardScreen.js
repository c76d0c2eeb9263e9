import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Header from '../../components/Header';
import Page from '../../components/Page';
import { useItems } from '../../hooks/useItems';
import { api } from '../../store/api';
import { useOwnDealsInfiniteQuery } from '../../store/deals';
import FollowedNews from '../home/FollowedNews';
import Bell from '../notifications/Bell';
import WatchedCrops from '../prices/WatchedCrops';
import MyOrders from './MyOrders';
import PastDeals from './PastDeals';
import WaitingDeals from './WaitingDeals';

const DashboardScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useOwnDealsInfiniteQuery();
  const deals = useItems(query);
  // The sections load beside her deals, not after them.
  const isFirstLoad = !query.currentData && !query.error;
  const reload = () => {
    dispatch(api.util.invalidateTags(['Deal', 'Watch']));
    return query.refetch();
  };
  return (
    <Page
      query={isFirstLoad ? undefined : query}
      onRefresh={reload}
      header={
        <Header
          title={t('common.tabs.Dashboard')}
          subtitle={t('deals.dashboard.subtitle')}
          actions={<Bell />}
        />
      }
    >
      <WaitingDeals deals={deals.filter(deal => deal.status === 'requested')} />
      <MyOrders />
      <PastDeals
        deals={deals.filter(deal => deal.status !== 'requested')}
        hasMore={query.hasNextPage}
      />
      <WatchedCrops />
      <FollowedNews />
    </Page>
  );
};

export default DashboardScreen;
