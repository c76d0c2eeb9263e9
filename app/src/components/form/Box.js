import { RADIUS, themedStyles } from '../../theme';
import Row from '../Row';

/** The outline that every kind of field is drawn in. */
const Box = ({ isFocused, hasError, style, ...props }) => {
  const styles = useStyles();
  return (
    <Row
      {...props}
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.wrong,
        style,
      ]}
    />
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.accent}`,
  },
  wrong: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));

export default Box;
