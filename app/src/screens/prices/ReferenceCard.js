import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Price from '../../components/Price';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import OutdatedBadge from './OutdatedBadge';
import { useSeriesText } from './useSeriesText';

/** The official price beside an asking price, as `dollars` per `unitLabel` ("/quintal"). It passes no verdict. */
const ReferenceCard = ({ reference, dollars, unitLabel, onPress }) => {
  const { t } = useTranslation();
  const text = useSeriesText();
  return (
    <Card inset gap={4} onPress={onPress}>
      <Row wrap spread>
        <Text variant="strong">
          {t(`prices.reference.${reference.source}`)}
        </Text>
        <Price
          dollars={dollars}
          suffix={unitLabel}
          variant="heading"
          color="text"
        />
      </Row>
      <Text variant="caption" color="soft">
        {dotted(
          text.where(reference),
          text.period(reference),
          text.publisher(reference),
        )}
      </Text>
      <OutdatedBadge series={reference} />
    </Card>
  );
};

export default ReferenceCard;
