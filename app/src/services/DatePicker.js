import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';

// The pickers work in the phone's time zone, so a day is never read or written as UTC.
const toDate = day => {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date);
};

const toDay = date =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

/** Opens the system's calendar from the field drawn as its children. Days are YYYY-MM-DD. */
export const DatePicker = ({
  value,
  minimum,
  label,
  language = 'es',
  onChange,
  children,
}) => {
  const [isOpen, setOpen] = useState(false);
  const day = value || minimum || toDay(new Date());
  const calendar = {
    mode: 'date',
    value: toDate(day),
    minimumDate: minimum ? toDate(minimum) : undefined,
    onValueChange: (_event, date) => onChange(toDay(date)),
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // The iOS calendar reports no tap on the day that it already shows as chosen.
    if (!value) onChange(day);
    setOpen(!isOpen);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {isOpen && (
        <DateTimePicker {...calendar} display="inline" locale={language} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
