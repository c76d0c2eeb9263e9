import { StyleSheet } from 'react-native';
import Text from './Text';

/** Names the cards that follow it on a page. */
const SectionTitle = ({ children }) => (
  <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  title: { marginTop: 8, marginHorizontal: 4 },
});

export default SectionTitle;
