import { View } from 'react-native';
import { RADIUS, themedStyles, TOUCH } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** An icon with a spoken `label`, and a red bubble when it has a `count`. */
const IconButton = ({
  icon,
  color = 'soft',
  onHeader,
  count = 0,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, onHeader && styles.onHeader, style]}
      {...props}
    >
      <Icon name={icon} size={23} color={onHeader ? 'onHeader' : color} />
      {count > 0 && (
        <View style={styles.bubble}>
          <Text variant="badge" color="onCount" allowFontScaling={false}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onHeader: { backgroundColor: colors.headerControl },
  bubble: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.count,
  },
}));

export default IconButton;
