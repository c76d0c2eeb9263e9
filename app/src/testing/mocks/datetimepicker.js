import { useEffect, useRef } from 'react';
import { device } from '../device';

const answer = ({ onValueChange }) =>
  device.chosenDay && onValueChange({}, new Date(`${device.chosenDay}T00:00`));

export const DateTimePickerAndroid = { open: answer };

const DateTimePicker = props => {
  const opened = useRef(props);
  useEffect(() => {
    answer(opened.current);
  }, []);
  return null;
};

export default DateTimePicker;
