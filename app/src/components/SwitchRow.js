import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme';
import ListRow from './ListRow';

/** The whole row is the switch, which is an easier target than the platform's own small one. */
const SwitchRow = ({ value, onChange, ...row }) => {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={row.title}
      onPress={() => onChange(!value)}
      right={toggle}
      {...row}
    />
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    width: 52,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));

export default SwitchRow;
