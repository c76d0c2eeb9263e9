import { StyleSheet } from 'react-native';
import { RADIUS, useColors } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** `tone` is good, bad, warning, info or plain. */
const Badge = ({ label, icon, tone = 'plain', style }) => {
  const { fill, ink } = useColors().tones[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="badge" color={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});

export default Badge;
