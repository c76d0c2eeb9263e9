import { memo } from 'react';
import { Keyboard } from 'react-native';
import { FONTS, MAX_TEXT_SCALE, themedStyles, useColors } from '../../theme';
import IconButton from '../IconButton';
import { ScalableInput } from '../scalable';
import { useSearch, useSearchText } from './SearchScope';

/** As in Android's own search field, the cross clears the text, or closes a search that has none. */
const Cross = memo(({ hasText, labels, setText, color }) => {
  const close = () => {
    Keyboard.dismiss();
    setText(null);
  };
  return (
    <IconButton
      icon="close-circle"
      color={color}
      label={hasText ? labels.clear : labels.close}
      onPress={hasText ? () => setText('') : close}
    />
  );
});

/** The part of a SearchBar that changes with the text. */
const SearchInput = ({ label, hint, openHint, crossLabels, plain }) => {
  const { setText, isOpen } = useSearch();
  const text = useSearchText();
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
          labels={crossLabels}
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
