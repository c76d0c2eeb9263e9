import Card from '../../components/Card';
import PersonRow from '../../components/PersonRow';
import Row from '../../components/Row';
import { useProfileQuery } from '../../store/account';
import ActionButton from './ActionButton';

/** The person with this username, if there is one, so that the badge can be granted or revoked with no request. */
const BadgeHolder = ({ username }) => {
  const { currentData: user } = useProfileQuery(username);
  if (!user) return null;
  return (
    <Card>
      <PersonRow person={user} />
      <Row>
        <ActionButton
          action={user.isPress ? 'revoke' : 'grant'}
          entry={{ user }}
        />
      </Row>
    </Card>
  );
};

export default BadgeHolder;
