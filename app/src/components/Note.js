import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A small icon and a caption: a place, a date, a hint. */
const Note = ({
  icon,
  iconLabel,
  color = 'soft',
  children,
  style,
  ...props
}) => (
  <Row {...props} gap={4} style={[styles.note, style]}>
    <Icon
      name={icon}
      label={iconLabel}
      size={15}
      color={color}
      style={styles.icon}
    />
    <Text variant="caption" color={color} style={styles.text}>
      {children}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', flexShrink: 1 },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});

export default Note;
