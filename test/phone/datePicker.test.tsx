import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {i18n} from '../../src/i18n';
import {DatePicker} from '../../src/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {title: 'Fecha', onPick: jest.fn(), onClose: jest.fn()};

test("Android's dialog opens once however often its screen draws, and closes with it", () => {
  Platform.OS = 'android';
  render(
    <DatePicker {...props} mode="time" value="09:30" onPick={jest.fn()} />,
  );
  screen.rerender(<DatePicker {...props} mode="time" value="09:30" />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  dialog.onValueChange({}, new Date(2025, 0, 15, 18, 5));
  expect(props.onPick).toHaveBeenCalledWith('18:05');
  dialog.onDismiss();
  expect(props.onClose).toHaveBeenCalled();

  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('on iOS a date counts only once it is confirmed, and is the local one', async () => {
  Platform.OS = 'ios';
  render(<DatePicker {...props} value="2027-01-07" />, {
    wrapper: PaperProvider,
  });
  const done = await screen.findByRole('button', {name: i18n.t('common.done')});

  act(() =>
    DateTimePicker.mock.lastCall[0].onValueChange(
      {},
      new Date(2027, 0, 9, 23, 59),
    ),
  );
  expect(props.onPick).not.toHaveBeenCalled();
  fireEvent.press(done);
  expect(props.onPick).toHaveBeenCalledWith('2027-01-09');
});
