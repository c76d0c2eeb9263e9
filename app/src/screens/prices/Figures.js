import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** A few amounts side by side, each `{ label, dollars }`. */
const Figures = ({ figures }) => {
  const format = useFormat();
  return (
    <Row wrap>
      {figures.map(({ label, dollars }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="soft" centered>
            {label}
          </Text>
          <Text variant="strong" centered>
            {format.money(dollars)}
          </Text>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});

export default Figures;
