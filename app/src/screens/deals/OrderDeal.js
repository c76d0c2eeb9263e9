import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useUser } from '../../hooks/useUser';
import { STAGE_LOOKS } from './useDealTexts';

/** On Order detail: the viewer's waiting or confirmed deal, if she has one. */
const OrderDeal = ({ order: { completion, ownerId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useUser()?.id === ownerId ? 'owner' : 'counterparty';
  if (!completion) return null;
  const { id, status } = completion;
  return (
    <Card onPress={() => navigation.push('Deal', { completionId: id })}>
      <ListRow
        {...STAGE_LOOKS[status]}
        title={t(`deals.stages.${status}.label`)}
        subtitle={t(`deals.onOrder.${status === 'requested' ? role : status}`)}
        right={<Icon name="chevron-forward" />}
      />
    </Card>
  );
};

export default OrderDeal;
