import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** With `onPress` the whole card is one button, so it must hold no other. `inset` is a tinted block inside a card. */
const Card = ({ title, inset, gap = 8, style, children, ...props }) => {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      style={[inset ? styles.inset : styles.card, { gap }, style]}
      {...props}
    >
      {Boolean(title) && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    padding: SPACE.page,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  inset: {
    padding: SPACE.gap,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
}));

export default Card;
