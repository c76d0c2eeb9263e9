import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import Button from '../Button';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
import ChoiceBox from './ChoiceBox';
import Field from './Field';
import { useBoundField } from './useBoundField';

// On iOS the picker is a tall wheel, so it waits in a sheet.
const WheelInSheet = ({ label, box, picker }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={box.text}
        onPress={() => setIsOpen(true)}
      >
        <ChoiceBox {...box} />
      </Touchable>
      {isOpen && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <Picker {...picker} />
        </Sheet>
      )}
    </>
  );
};

// Elsewhere it opens its own list, so it lies unseen over our box and takes the tap.
const PickerOverBox = ({ label, box, picker }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <ChoiceBox aria-hidden isFocused={isFocused} {...box} />
      <View style={styles.cover}>
        <Picker
          {...picker}
          prompt={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.picker}
        />
      </View>
    </View>
  );
};

const Control = Platform.OS === 'ios' ? WheelInSheet : PickerOverBox;

/** The platform's picker over `options`, each `{ value, label }` with a string value. `placeholder` names the choice ''. */
const SelectField = ({
  label,
  optional,
  hint,
  placeholder,
  options,
  style,
  ...binding
}) => {
  const { value, onChange, error } = useBoundField(binding);
  const { text: color } = useColors();
  const choices = placeholder
    ? [{ value: '', label: placeholder }, ...options]
    : options;
  const box = {
    text: options.find(option => option.value === value)?.label,
    placeholder,
    hasError: Boolean(error),
  };
  const picker = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: chosen => onChange(chosen),
    itemStyle: { color },
    children: choices.map(option => (
      <Picker.Item
        key={option.value}
        value={option.value}
        label={option.label}
      />
    )),
  };
  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      style={style}
    >
      <Control label={label} box={box} picker={picker} />
    </Field>
  );
};

const styles = StyleSheet.create({
  // Android's screen reader passes over a view that is wholly transparent.
  cover: {
    ...StyleSheet.absoluteFill,
    opacity: Platform.OS === 'android' ? 0.02 : 0,
  },
  picker: { flex: 1, fontSize: 16 },
});

export default SelectField;
