import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../scalable';

// The least width of a field at the usual text size.
const MIN_WIDTH = 120;

/** Two fields side by side, or one under the other when the text is large. */
const FieldPair = ({ children }) => {
  const fontScale = useFontScale();
  return (
    <View style={styles.pair}>
      {children.filter(Boolean).map((field, index) => (
        <View
          key={index}
          style={[styles.half, { flexBasis: MIN_WIDTH * fontScale }]}
        >
          {field}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, minWidth: 0 },
});

export default FieldPair;
