import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { device } from '../testing/device';
import { DatePicker } from './DatePicker';

const daysChosenOnOpening = props => {
  const onChange = jest.fn();
  render(
    <DatePicker label="Inicio" onChange={onChange} {...props}>
      <Text>Elige un día</Text>
    </DatePicker>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Inicio' }));
  return onChange.mock.calls.flat();
};

test('the chosen day comes back as YYYY-MM-DD', () => {
  device.chosenDay = '2027-03-01';
  expect(daysChosenOnOpening({ value: '2027-02-10' })).toEqual(['2027-03-01']);
});

test('an untouched calendar chooses the day it shows on iOS, and none on Android', () => {
  expect(daysChosenOnOpening({ value: '', minimum: '2027-01-06' })).toEqual(
    Platform.select({ ios: ['2027-01-06'], android: [] }),
  );
});
