import { TRUST } from '@feria/domain/trust';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Loaded from '../../components/Loaded';
import MoreItems from '../../components/MoreItems';
import Note from '../../components/Note';
import PersonRow from '../../components/PersonRow';
import { useFormat } from '../../hooks/useFormat';
import { useItems } from '../../hooks/useItems';
import { useConfirmedDealsInfiniteQuery } from '../../store/deals';
import { useDealSubject } from './useDealTexts';

const ConfirmedDeal = ({ deal }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const subject = useDealSubject(deal);
  const effect = t(
    deal.isCounted ? 'deals.recent.counted' : 'deals.recent.uncounted',
    {
      points: TRUST.perDeal,
      date: format.instant(deal.resolvedAt),
    },
  );
  return (
    <>
      <PersonRow person={deal.partner} subtitle={`${subject}\n${effect}`} />
      <Divider />
    </>
  );
};

/** The deals behind a score, each with its partner's own. Nothing for someone who has none. */
const RecentDeals = ({ username }) => {
  const { t } = useTranslation();
  const query = useConfirmedDealsInfiniteQuery(username);
  const deals = useItems(query);
  return (
    <Loaded query={query}>
      {() =>
        deals.length > 0 && (
          <Card title={t('deals.recent.title')}>
            {deals.map(deal => (
              <ConfirmedDeal key={deal.id} deal={deal} />
            ))}
            <MoreItems query={query} />
            <Note icon="information-circle-outline">
              {t('deals.recent.caveat')}
            </Note>
          </Card>
        )
      }
    </Loaded>
  );
};

export default RecentDeals;
