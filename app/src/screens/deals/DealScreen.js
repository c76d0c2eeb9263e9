import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Page from '../../components/Page';
import PersonRow from '../../components/PersonRow';
import { useDeal } from '../../store/deals';
import { useReadDealNews } from '../notifications/useReadDealNews';
import DealActions from './DealActions';
import DealOrder from './DealOrder';
import DealStanding from './DealStanding';
import Nudge from './Nudge';
import ScoreEffect from './ScoreEffect';

const isWaiting = deal => deal.status === 'requested';
const footerOf = deal => isWaiting(deal) && <DealActions deal={deal} />;

const DealScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useDeal(route.params.completionId);
  useReadDealNews(useIsFocused() && query.currentData?.id);
  return (
    <Page
      query={query}
      header={<Header title={t('deals.title')} />}
      footer={footerOf}
    >
      {deal => (
        <>
          <DealStanding deal={deal} />
          {isWaiting(deal) && deal.role === 'owner' && <Nudge deal={deal} />}
          {!isWaiting(deal) && <ScoreEffect deal={deal} />}
          <DealOrder deal={deal} />
          <Card>
            <PersonRow
              person={deal.partner}
              subtitle={t(`deals.partnerOf.${deal.role}`)}
            />
          </Card>
        </>
      )}
    </Page>
  );
};

export default DealScreen;
