import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../theme';
import Icon from './Icon';

const IconTile = ({ icon, size = 44, tone = 'plain', round }) => {
  const { fill, ink } = useColors().tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? RADIUS.pill : size * 0.26,
  };
  return (
    <View style={[styles.tile, shape, { backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={ink} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
