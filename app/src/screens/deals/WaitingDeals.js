import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import SectionTitle from '../../components/SectionTitle';
import DealActions from './DealActions';
import DealRow from './DealRow';

const WaitingDeals = ({ deals }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (deals.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('deals.dashboard.waiting')}</SectionTitle>
      {deals.map(deal => (
        <Card key={deal.id}>
          <DealRow deal={deal} />
          {deal.role === 'counterparty' && (
            <DealActions
              small
              deal={deal}
              onAnswered={() =>
                navigation.isFocused() &&
                navigation.push('Deal', { completionId: deal.id })
              }
            />
          )}
        </Card>
      ))}
    </>
  );
};

export default WaitingDeals;
