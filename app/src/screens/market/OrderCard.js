import { fold } from '@feria/domain/text';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import Note from '../../components/Note';
import Ornament from '../../components/Ornament';
import Photo from '../../components/Photo';
import PressBadge from '../../components/PressBadge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TrustMark from '../../components/TrustMark';
import { useCrops } from '../../hooks/useCrops';
import AskingPrice from './AskingPrice';
import { KIND_LOOKS, STATUS_TONES } from './orderLooks';
import { useOrderWords } from './useOrderWords';

const PICTURE = 72;

/** With `showStatus`, for one person's own list, the foot has the days left instead of the owner. */
const OrderCard = ({ order, showStatus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useOrderWords();
  const crop = useCrops().nameOf(order.cropId);
  const { icon, tone } = KIND_LOOKS[order.kind];
  return (
    <Card
      onPress={() => navigation.push('Order', { orderId: order.id })}
      gap={10}
      style={styles.card}
    >
      <Row gap={12} style={styles.top}>
        <Ornament>
          {order.photos.length > 0 ? (
            <Photo small url={order.photos[0]} style={styles.photo} />
          ) : (
            <IconTile icon={icon} size={PICTURE} />
          )}
        </Ornament>
        <Column fill>
          <Row wrap gap={6}>
            <Badge tone={tone} label={t(`market.kinds.${order.kind}`)} />
            {showStatus && (
              <Badge
                tone={STATUS_TONES[order.status]}
                label={t(`market.statuses.${order.status}`)}
              />
            )}
            {order.owner.isPress && <PressBadge />}
            {!fold(order.title).includes(fold(crop)) && (
              <Text variant="caption" color="soft" style={styles.shrinks}>
                {crop}
              </Text>
            )}
            {order.commentCount > 0 && (
              <Note
                icon="chatbubble-outline"
                aria-label={t('market.comments', { count: order.commentCount })}
                style={styles.comments}
              >
                {order.commentCount}
              </Note>
            )}
          </Row>
          <Text variant="heading" numberOfLines={3}>
            {order.title}
          </Text>
          <Row wrap style={styles.figures}>
            <AskingPrice order={order} />
            <Text variant="label" color="soft" style={styles.shrinks}>
              {words.extent(order)}
            </Text>
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row wrap>
        <Note icon="location-outline" style={styles.place}>
          {words.place(order)}
        </Note>
        {showStatus ? (
          order.status === 'open' && (
            <Note icon="time-outline">{words.expiry(order)}</Note>
          )
        ) : (
          <Row spread style={styles.owner}>
            <Text
              variant="caption"
              color="soft"
              numberOfLines={1}
              style={styles.shrinks}
            >
              {order.owner.username}
            </Text>
            <TrustMark score={order.owner.trustScore} />
          </Row>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 14 },
  top: { alignItems: 'flex-start' },
  photo: { width: PICTURE, height: PICTURE, borderRadius: 18 },
  figures: { alignItems: 'baseline', rowGap: 0 },
  comments: { marginLeft: 'auto' },
  // The place takes the spare room of a shared line. On a line of its own, the owner does.
  place: { flexGrow: 1000 },
  owner: { flexGrow: 1, flexShrink: 1 },
  shrinks: { flexShrink: 1 },
});

export default memo(OrderCard);
