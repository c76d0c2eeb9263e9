import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListPage from '../../components/ListPage';
import { useOwnDealsInfiniteQuery } from '../../store/deals';
import DealRow from './DealRow';

const renderDeal = deal => (
  <Card>
    <DealRow deal={deal} />
  </Card>
);

const DealsScreen = () => {
  const { t } = useTranslation();
  return (
    <ListPage
      query={useOwnDealsInfiniteQuery()}
      header={<Header title={t('deals.mine')} />}
      renderItem={renderDeal}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('deals.none')}
          text={t('deals.tips.deals.text')}
        />
      }
    />
  );
};

export default DealsScreen;
