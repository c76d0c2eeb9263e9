import { StyleSheet, View } from 'react-native';

/** Children side by side. With `wrap` they move to a new line when large text leaves no room; `spread` parts them. */
const Row = ({ gap = 8, wrap, spread, style, ...props }) => (
  <View
    {...props}
    style={[
      styles.row,
      { columnGap: gap },
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: 6 },
  spread: { justifyContent: 'space-between' },
});

export default Row;
