import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FONTS, themedStyles, useColors } from '../../theme';
import IconButton from '../IconButton';
import { ScalableInput } from '../scalable';
import Text from '../Text';
import Box from './Box';
import Field from './Field';
import { useBoundField } from './useBoundField';

/** Other props, such as `inputMode` and `autoComplete`, go to the TextInput. A `secret` one has an eye to show it. */
const TextField = ({
  name,
  value,
  onChange,
  error,
  label,
  optional,
  hint,
  prefix,
  suffix,
  secret,
  short,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const field = useBoundField({ name, value, onChange, error });
  const [isFocused, setIsFocused] = useState(false);
  const [isShown, setIsShown] = useState(false);
  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={field.error}
      isFocused={isFocused}
      style={style}
    >
      <Box gap={4} isFocused={isFocused} hasError={Boolean(field.error)}>
        {prefix && <Text color="soft">{prefix}</Text>}
        <ScalableInput
          aria-label={label}
          aria-invalid={Boolean(field.error)}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur?.();
          }}
          placeholderTextColor={colors.soft}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            short && styles.short,
          ]}
          {...(secret && {
            secureTextEntry: !isShown,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
        />
        {suffix && <Text color="soft">{suffix}</Text>}
        {secret && (
          <IconButton
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsShown(!isShown)}
            style={styles.eye}
          />
        )}
      </Box>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  // The Box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
  short: { minHeight: 72 },
  eye: { marginRight: -10 },
}));

export default TextField;
