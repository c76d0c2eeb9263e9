import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from './Avatar';
import ListRow from './ListRow';
import PressBadge from './PressBadge';
import TrustMark from './TrustMark';

/** Who someone is, with their trust score. It opens their profile unless given `onPress`. Null is a deleted account. */
const PersonRow = ({ person, ...row }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!person)
    return (
      <ListRow
        left={<Avatar />}
        title={t('common.deletedUser')}
        subtitle={row.subtitle}
      />
    );
  return (
    <ListRow
      left={<Avatar person={person} />}
      title={person.username}
      right={<TrustMark large score={person.trustScore} />}
      onPress={() => navigation.push('Profile', { username: person.username })}
      {...row}
    >
      {person.isPress && <PressBadge />}
    </ListRow>
  );
};

export default PersonRow;
