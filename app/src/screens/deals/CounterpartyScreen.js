import { useTranslation } from 'react-i18next';
import { showDialog } from '../../components/DialogHost';
import Header from '../../components/Header';
import ListPage from '../../components/ListPage';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useItems } from '../../hooks/useItems';
import {
  useCandidatesInfiniteQuery,
  useRequestDealMutation,
} from '../../store/deals';
import CandidateCard from './CandidateCard';
import NobodyToPick from './NobodyToPick';

const CounterpartyScreen = ({ route, navigation }) => {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const query = useCandidatesInfiniteQuery(orderId);
  const hasCandidates = useItems(query).length > 0;
  const [request, isBusy] = useAction(useRequestDealMutation);

  const pick = async ({ id, username }) => {
    const isSure = await showDialog({
      icon: 'people-outline',
      title: t('deals.request.question', { name: username }),
      text: t('deals.request.text'),
      confirmLabel: t('deals.request.yes'),
    });
    const made = isSure && (await request({ orderId, counterpartyId: id }));
    if (made && navigation.isFocused())
      navigation.replace('Deal', { completionId: made.data.id });
  };

  return (
    <ListPage
      query={query}
      header={<Header title={t('deals.picker.title')} />}
      top={hasCandidates && <Text color="soft">{t('deals.picker.intro')}</Text>}
      renderItem={candidate => (
        <CandidateCard
          candidate={candidate}
          disabled={isBusy}
          onPress={() => pick(candidate)}
        />
      )}
      empty={
        <NobodyToPick
          orderId={orderId}
          haveDeclined={query.currentData?.pages[0].declinedCount > 0}
        />
      }
    />
  );
};

export default CounterpartyScreen;
