import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Note from '../../components/Note';
import Ornament from '../../components/Ornament';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACE } from '../../theme';
import PointsNote from './PointsNote';
import { useDealTexts } from './useDealTexts';

const DealStanding = ({ deal }) => {
  const { icon, tone, label, headline, date, say } = useDealTexts(deal);
  return (
    <Card gap={SPACE.gap}>
      <Row gap={SPACE.gap}>
        <Ornament>
          <IconTile round icon={icon} tone={tone} size={56} />
        </Ornament>
        <Column fill role="status" aria-live="polite">
          <Text variant="price" role="heading" aria-level={2}>
            {label}
          </Text>
          <Text>{headline}</Text>
        </Column>
      </Row>
      {deal.status === 'requested' ? (
        <Column gap={6}>
          <Note icon="calendar-outline">{say(`deadline.${deal.role}`)}</Note>
          <PointsNote countsAgainAt={deal.pairCountsAgainAt} />
        </Column>
      ) : (
        <Note icon="calendar-outline">{date}</Note>
      )}
    </Card>
  );
};

export default DealStanding;
