import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Avatar from './Avatar';
import ListRow from './ListRow';
import PressBadge from './PressBadge';
import Row from './Row';
import Text from './Text';
import TrustMark from './TrustMark';

/** Who someone is, with their trust score. It opens their profile unless given `onPress`. Null is a deleted account. */
const PersonRow = ({ person, subtitle, ...row }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!person)
    return (
      <ListRow
        left={<Avatar />}
        title={t('common.deletedUser')}
        subtitle={subtitle}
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
      <Row wrap gap={6}>
        {person.isPress && <PressBadge />}
        {Boolean(subtitle) && (
          <Text variant="caption" color="soft" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </Row>
    </ListRow>
  );
};

const styles = StyleSheet.create({ subtitle: { flexShrink: 1 } });

export default PersonRow;
