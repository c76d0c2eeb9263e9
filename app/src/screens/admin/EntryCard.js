import Badge from '../../components/Badge';
import Card from '../../components/Card';
import PersonRow from '../../components/PersonRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** What the queue's and the history's cards share: a `badge`, when it was, and whom it concerns. */
const EntryCard = ({ entry, badge, person, children }) => {
  const format = useFormat();
  return (
    <Card>
      <Row wrap spread>
        <Badge {...badge} />
        <Text variant="caption" color="soft">
          {format.ago(entry.createdAt)}
        </Text>
      </Row>
      <PersonRow person={entry.user} {...person} />
      {children}
    </Card>
  );
};

export default EntryCard;
