import { RADIUS, themedStyles, TOUCH } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({ label, icon, isChosen, role = 'radio', onPress }) => {
  const styles = useStyles();
  const color = isChosen ? 'onPrimary' : 'soft';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      label={label}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

export default Chip;
