import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  visible: true,
  value: '2026-03-01',
  maximumDate: '2026-03-31',
  title: 'Hire date',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  locale: 'en',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens on the local calendar date and includes all of the maximum date', () => {
    render(<AndroidDatePicker {...props} />);
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2026, 2, 1),
      maximumDate: new Date(2026, 2, 31, 23, 59, 59, 999),
    });
  });

  it.each([0, 23])('confirms the local calendar date at hour %i', hour => {
    render(<AndroidDatePicker {...props} />);
    getDialogOptions().onValueChange({}, new Date(2026, 2, 15, hour, 30));
    expect(props.onConfirm).toHaveBeenCalledWith('2026-03-15');
  });

  it.each(['onDismiss', 'onError'])('cancels on %s', eventName => {
    render(<AndroidDatePicker {...props} />);
    getDialogOptions()[eventName]();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDatePicker {...props} />);
    screen.rerender(<AndroidDatePicker {...props} onConfirm={() => {}} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('opens no dialog while not visible', () => {
    render(<AndroidDatePicker {...props} visible={false} />);
    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });
});

describe('IosDatePicker', () => {
  function selectDate(date) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  }

  it('confirms the selected date', () => {
    render(<IosDatePicker {...props} />);
    selectDate(new Date(2026, 2, 15, 23, 30));
    fireEvent.press(screen.getByRole('button', { name: /done/i }));
    expect(props.onConfirm).toHaveBeenCalledWith('2026-03-15');
  });

  it('cancels without confirming the selection', () => {
    render(<IosDatePicker {...props} />);
    selectDate(new Date(2026, 2, 15));
    fireEvent.press(screen.getByRole('button', { name: /cancel/i }));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
