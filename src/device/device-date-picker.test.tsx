import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogDatePicker, InlineDatePicker } from './device-date-picker';

const props = {
  value: '2026-03-01',
  maximumDate: '2027-01-08',
  languageTag: 'de-DE',
  accentColor: 'green',
  onSelect: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('InlineDatePicker', () => {
  function renderCalendar() {
    render(<InlineDatePicker {...props} />);
    return screen.UNSAFE_getByType(DateTimePicker);
  }

  test('shows the value at local noon', () => {
    expect(renderCalendar().props.value).toEqual(new Date(2026, 2, 1, 12));
  });

  test('allows the whole of maximumDate', () => {
    expect(renderCalendar().props.maximumDate).toEqual(new Date(2027, 0, 8, 23, 59, 59, 999));
  });

  test.each([0, 23])('selects the local calendar date at hour %i', (hour) => {
    fireEvent(renderCalendar(), 'valueChange', {}, new Date(2026, 4, 17, hour));

    expect(props.onSelect).toHaveBeenCalledWith('2026-05-17');
  });
});

describe('DialogDatePicker', () => {
  function renderDialog() {
    render(<DialogDatePicker {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('selects the local calendar date', () => {
    renderDialog().onValueChange({}, new Date(2026, 4, 17, 23));

    expect(props.onSelect).toHaveBeenCalledWith('2026-05-17');
  });

  test.each(['onValueChange', 'onDismiss'])('closes after %s', (callbackName) => {
    renderDialog()[callbackName]({}, new Date(2026, 4, 17));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('selects nothing when dismissed', () => {
    renderDialog().onDismiss();

    expect(props.onSelect).not.toHaveBeenCalled();
  });

  test('does not reopen the dialog when a callback changes', () => {
    renderDialog();

    screen.rerender(<DialogDatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    renderDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
