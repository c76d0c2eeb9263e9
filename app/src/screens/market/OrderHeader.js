import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import { showToast } from '../../components/ToastHost';
import { useAsUser } from '../../hooks/useUser';
import { dotted } from '../../i18n/dotted';
import { linkTo } from '../../navigation/links';
import { shareText } from '../../services/share';
import { useOrderWords } from './useOrderWords';

const OrderHeader = ({ order, isOwn }) => {
  const { t } = useTranslation();
  const words = useOrderWords();
  const navigation = useNavigation();
  const asUser = useAsUser();
  if (!order) return <Header title={t('market.order.title')} />;

  const kind = t(`market.kinds.${order.kind}`);
  const report = () =>
    navigation.push('Report', { targetType: 'order', targetId: order.id });
  const share = async () => {
    const lines = [
      `${kind}: ${order.title}`,
      dotted(words.price(order), words.extent(order)),
      words.place(order),
      linkTo('Order', { orderId: order.id }),
    ];
    if ((await shareText(lines.join('\n'))) === 'copied')
      showToast(t('market.order.copied'), 'good');
  };

  const actions = (
    <>
      <IconButton
        onHeader
        icon="share-social-outline"
        label={t('market.order.share')}
        onPress={share}
      />
      {!isOwn && (
        <IconButton
          onHeader
          icon="flag-outline"
          label={t('market.order.report')}
          onPress={() => asUser(report)}
        />
      )}
    </>
  );
  return (
    <Header title={kind} subtitle={words.expiry(order)} actions={actions} />
  );
};

export default OrderHeader;
