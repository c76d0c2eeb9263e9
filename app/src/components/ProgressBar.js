import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme';

const ProgressBar = ({ label, fraction }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tones.plain.fill,
  },
  fill: {
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));

export default ProgressBar;
