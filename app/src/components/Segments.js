import { View } from 'react-native';
import { RADIUS, themedStyles, TOUCH } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Segmented tabs over `options`, each `{ value, label, spokenLabel? }`. */
const Segments = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            label={option.spokenLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'accent' : 'soft'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.field,
    backgroundColor: colors.tones.plain.fill,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.field - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.outline, backgroundColor: colors.card },
}));

export default Segments;
