import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Row from '../../components/Row';
import Text from '../../components/Text';

export const withSign = points =>
  points < 0 ? `−${-points}` : `${points > 0 ? '+' : ''}${points}`;

/** A line of a sum, under its rule. `isBase` is the figure that the others are added to. */
const PointsLine = ({ title, detail, points, isBase }) => (
  <>
    <Divider />
    <Row accessible>
      <Column fill gap={0}>
        <Text>{title}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="soft">
            {detail}
          </Text>
        )}
      </Column>
      <Text variant="strong" color={points < 0 ? 'danger' : 'text'}>
        {isBase ? points : withSign(points)}
      </Text>
    </Row>
  </>
);

export default PointsLine;
