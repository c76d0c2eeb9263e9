import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import PressBadge from '../../components/PressBadge';
import Row from '../../components/Row';
import Text from '../../components/Text';

const ROLE_ICONS = {
  producer: 'leaf-outline',
  buyer: 'basket-outline',
  worker: 'people-outline',
};

/** The name that a person chose, their badge and their roles: whichever of those they have. */
const Introduction = ({
  profile: { username, displayName, isPress, roles },
}) => {
  const { t } = useTranslation();
  return (
    <>
      {displayName !== username && (
        <Text variant="heading" centered>
          {displayName}
        </Text>
      )}
      {(isPress || roles.length > 0) && (
        <Row wrap style={styles.badges}>
          {isPress && <PressBadge />}
          {roles.map(role => (
            <Badge
              key={role}
              icon={ROLE_ICONS[role]}
              label={t(`profile.roles.${role}`)}
            />
          ))}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({ badges: { justifyContent: 'center' } });

export default Introduction;
