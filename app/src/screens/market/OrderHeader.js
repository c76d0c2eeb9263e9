import { useTranslation } from 'react-i18next';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ReportButton from '../../components/ReportButton';
import { showToast } from '../../components/ToastHost';
import { dotted } from '../../i18n/dotted';
import { linkTo } from '../../navigation/links';
import { shareText } from '../../services/share';
import { useOrderWords } from './useOrderWords';

const OrderHeader = ({ order, isOwn }) => {
  const { t } = useTranslation();
  const words = useOrderWords();
  if (!order) return <Header title={t('market.order.title')} />;

  const kind = t(`market.kinds.${order.kind}`);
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
        <ReportButton
          onHeader
          targetType="order"
          targetId={order.id}
          label={t('market.order.report')}
        />
      )}
    </>
  );
  return (
    <Header title={kind} subtitle={words.expiry(order)} actions={actions} />
  );
};

export default OrderHeader;
