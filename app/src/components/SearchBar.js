import { useTranslation } from 'react-i18next';
import { FONTS, RADIUS, themedStyles, TOUCH, useColors } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import { ScalableInput } from './scalable';
import Text from './Text';
import Touchable from './Touchable';

const MAX_TEXT_SCALE = 1.3;

/** A search field for the Header, or with `plain` for a sheet. `action` is `{ icon, text, label, onPress }`, at its end. */
const SearchBar = ({
  label,
  value,
  onChange,
  action,
  plain,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const ink = plain ? 'text' : 'onHeader';
  return (
    <Row gap={4} style={[styles.bar, plain && styles.plain]}>
      <Icon name="search" color={ink} />
      <ScalableInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={plain ? colors.soft : colors.onHeaderSoft}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.input, { color: colors[ink] }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color={ink}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 6,
    borderRadius: RADIUS.badge,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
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
