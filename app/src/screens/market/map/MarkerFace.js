import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { RADIUS, themedStyles, TOUCH } from '../../../theme';

const shortCount = count =>
  count < 1000 ? count : `${Math.floor(count / 1000)}k`;

const MarkerFace = ({ marker }) => {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      {marker.isPin ? (
        <Icon name="location" size={32} color="accent" />
      ) : (
        <View style={styles.bubble}>
          <Text variant="label" color="onPrimary" allowFontScaling={false}>
            {shortCount(marker.count)}
          </Text>
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));

export default MarkerFace;
