import { StyleSheet } from 'react-native';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';

/** Says why there is nothing here and, with `action` (`{ label, onPress }`), what to do next. */
const EmptyState = ({ icon = 'leaf-outline', title, text, action }) => (
  <Column gap={8} style={styles.state}>
    <IconTile icon={icon} size={96} round />
    <Text
      variant="heading"
      role="heading"
      aria-level={2}
      centered
      style={styles.apart}
    >
      {title}
    </Text>
    {Boolean(text) && (
      <Text color="soft" centered>
        {text}
      </Text>
    )}
    {action && <Button {...action} style={styles.apart} />}
  </Column>
);

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 32 },
  apart: { marginTop: 8 },
});

export default EmptyState;
