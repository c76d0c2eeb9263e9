import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SectionTitle from '../../components/SectionTitle';
import DealRow from './DealRow';

const SHOWN = 3;

const PastDeals = ({ deals, hasMore }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (deals.length === 0 && !hasMore) return null;
  return (
    <>
      <SectionTitle>{t('deals.mine')}</SectionTitle>
      <Card>
        {deals.slice(0, SHOWN).map(deal => (
          <DealRow key={deal.id} deal={deal} />
        ))}
        {(hasMore || deals.length > SHOWN) && (
          <Button
            kind="quiet"
            small
            label={t('deals.dashboard.allDeals')}
            onPress={() => navigation.push('Deals')}
          />
        )}
      </Card>
    </>
  );
};

export default PastDeals;
