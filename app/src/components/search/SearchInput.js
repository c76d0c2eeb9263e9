import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FONTS, MAX_TEXT_SCALE, themedStyles, useColors } from '../../theme';
import IconButton from '../IconButton';
import { ScalableInput } from '../scalable';
import { useSearch } from './SearchScope';

/** As in Android's own search field, the cross clears the text, or closes a search that has none. */
const Cross = memo(({ hasText, setText, color }) => {
  const { t } = useTranslation();
  const close = () => {
    Keyboard.dismiss();
    setText(null);
  };
  return (
    <IconButton
      icon="close-circle"
      color={color}
      label={t(hasText ? 'common.clearSearch' : 'common.closeSearch')}
      onPress={hasText ? () => setText('') : close}
    />
  );
});

/** The part of a SearchBar that changes with the text. */
const SearchInput = ({ label, hint, openHint, plain }) => {
  const { text, setText, isOpen } = useSearch();
  const colors = useColors();
  const styles = useStyles();
  return (
    <>
      <ScalableInput
        role="searchbox"
        aria-label={label}
        placeholder={isOpen ? openHint : hint}
        placeholderTextColor={plain ? colors.soft : colors.onHeaderSoft}
        value={text}
        onChangeText={setText}
        onFocus={() => setText(text)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.input, plain && styles.plain]}
      />
      {isOpen && (
        <Cross
          hasText={text !== ''}
          setText={setText}
          color={plain ? 'text' : 'onHeader'}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 6,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.onHeader,
  },
  plain: { color: colors.text },
}));

export default SearchInput;
