import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import Note from '../../components/Note';
import Text from '../../components/Text';
import { useCrops } from '../../hooks/useCrops';
import { useFormat } from '../../hooks/useFormat';
import { selectPosition } from '../../store/position';
import ReferenceCard from '../prices/ReferenceCard';
import AskingPrice from './AskingPrice';
import { STATUS_TONES } from './orderLooks';
import { withDistance } from './useDistances';
import { useOrderWords } from './useOrderWords';

/** What is offered, for how much and where, with the official price beside it. */
const OrderSummary = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useOrderWords();
  const navigation = useNavigation();
  const position = useSelector(selectPosition);
  const { cropId, reference, status } = order;
  const crop = useCrops().nameOf(cropId);
  const terms = words.terms(order);
  const openCrop = () =>
    navigation.push('Crop', { cropId, seriesId: reference?.id });

  return (
    <Card>
      <Badge
        tone={STATUS_TONES[status]}
        label={t(`market.statuses.${status}`)}
      />
      <Column>
        <Text variant="price" role="heading" aria-level={2} selectable>
          {order.title}
        </Text>
        <AskingPrice order={order} variant="hero" />
        {Boolean(terms) && <Text variant="strong">{terms}</Text>}
      </Column>
      <Column>
        {Boolean(crop && reference) && crop !== order.title && (
          <Note icon="leaf-outline">{crop}</Note>
        )}
        <Note icon="location-outline">
          {words.place(withDistance(order, position))}
        </Note>
        <Note icon="calendar-outline">
          {t('market.order.published', { when: format.ago(order.createdAt) })}
        </Note>
      </Column>
      {reference ? (
        <ReferenceCard
          reference={reference}
          dollars={reference.price}
          unitLabel={t(`market.per.${reference.priceUnit}`)}
          onPress={openCrop}
        />
      ) : (
        Boolean(crop) && (
          <ListRow
            icon="stats-chart-outline"
            title={crop}
            subtitle={t('market.order.seePrices')}
            onPress={openCrop}
          />
        )
      )}
    </Card>
  );
};

export default OrderSummary;
