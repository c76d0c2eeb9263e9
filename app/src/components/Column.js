import { StyleSheet, View } from 'react-native';

/** Children one under another. With `fill` it takes the room that a Row has left. */
const Column = ({ gap = 2, fill, style, ...props }) => (
  <View {...props} style={[{ gap }, fill && styles.fill, style]} />
);

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });

export default Column;
