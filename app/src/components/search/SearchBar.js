import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE, RADIUS, themedStyles, TOUCH } from '../../theme';
import Icon from '../Icon';
import Ornament from '../Ornament';
import Row from '../Row';
import { useFontScale } from '../scalable';
import Text from '../Text';
import Touchable from '../Touchable';
import SearchInput from './SearchInput';

// In dp at the usual text size. On a narrower screen, or beside the cross, only one word fits in the field.
const LEAST_WIDTH_FOR_LABEL = 300;

/**
 * The field of a SearchScope: in the Header, or with `plain` on a page or a sheet. `action` is
 * `{ icon, text, label, onPress }`, at its end.
 */
const SearchBar = ({ label, action, plain }) => {
  const { t } = useTranslation();
  const scale = Math.min(useFontScale(), MAX_TEXT_SCALE);
  const isNarrow = useWindowDimensions().width / scale < LEAST_WIDTH_FOR_LABEL;
  const oneWord = t('common.search');
  const styles = useStyles();
  const ink = plain ? 'text' : 'onHeader';
  return (
    <Row gap={4} style={[styles.bar, plain && styles.plain]}>
      <Ornament>
        <Icon name="search" color={ink} />
      </Ornament>
      <SearchInput
        label={label}
        hint={isNarrow ? oneWord : label}
        openHint={oneWord}
        crossLabels={{
          clear: t('common.clearSearch'),
          close: t('common.closeSearch'),
        }}
        plain={plain}
      />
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
