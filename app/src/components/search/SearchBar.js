import { MAX_TEXT_SCALE, RADIUS, themedStyles, TOUCH } from '../../theme';
import Icon from '../Icon';
import Ornament from '../Ornament';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import SearchInput from './SearchInput';

/**
 * The field of a SearchScope: in the Header, or with `plain` on a page or a sheet. `action` is
 * `{ icon, text, label, onPress }`, at its end.
 */
const SearchBar = ({ label, action, plain }) => {
  const styles = useStyles();
  const ink = plain ? 'text' : 'onHeader';
  return (
    <Row gap={4} style={[styles.bar, plain && styles.plain]}>
      <Ornament>
        <Icon name="search" color={ink} />
      </Ornament>
      <SearchInput label={label} plain={plain} />
      {action && (
        <Touchable
          label={action.label ?? action.text}
          onPress={action.onPress}
          style={styles.action}
        >
          <Icon name={action.icon} size={17} color={ink} />
          <Text
            variant="label"
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.actionText}
          >
            {action.text}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    paddingLeft: 14,
    borderRadius: RADIUS.field,
    backgroundColor: colors.headerControl,
  },
  plain: { backgroundColor: colors.tile },
  action: {
    maxWidth: '48%',
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 14,
  },
  actionText: { flexShrink: 1 },
}));

export default SearchBar;
