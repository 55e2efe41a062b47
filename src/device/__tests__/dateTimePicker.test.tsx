import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DialogDateTimePicker } from '../views/DialogDateTimePicker';
import { InlineDateTimePicker } from '../views/InlineDateTimePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// In Los Angeles this is 10 March at 18:30, when it is already 11 March in UTC.
const EXPECTED_TIME = Date.parse('2027-03-11T02:30:00Z');

let props;

beforeEach(() => {
  jest.clearAllMocks();
  setTimeZone('America/Los_Angeles');
  const initialTime = new Date(2027, 2, 1, 23, 0, 42).getTime();
  props = { initialTime, minimumTime: initialTime, onConfirm: jest.fn(), onCancel: jest.fn() };
});

afterEach(() => setTimeZone('UTC'));

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  /** A dialog changes its own fields of `value` in local time, and clears the seconds. */
  function submitDialog(expectedMode, setFields) {
    const { mode, value, onValueChange } = getDialog();
    expect(mode).toBe(expectedMode);
    const date = new Date(value);
    setFields(date);
    date.setSeconds(0, 0);
    act(() => onValueChange({}, date));
  }

  it('confirms the local date and time of the two dialogs', () => {
    render(<DialogDateTimePicker {...props} />);
    submitDialog('date', (date) => date.setFullYear(2027, 2, 10));
    submitDialog('time', (date) => date.setHours(18, 30));
    expect(props.onConfirm.mock.calls).toEqual([[EXPECTED_TIME]]);
  });

  it('cancels when a dialog is dismissed', () => {
    render(<DialogDateTimePicker {...props} />);
    getDialog().onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog for new props', () => {
    render(<DialogDateTimePicker {...props} />);
    screen.rerender(<DialogDateTimePicker {...props} minimumTime={1} onCancel={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount, without cancelling', () => {
    render(<DialogDateTimePicker {...props} />).unmount();
    getDialog().onDismiss();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  function selectDate(date) {
    fireEvent(screen.UNSAFE_getByType('SystemDateTimePicker'), 'valueChange', {}, date);
  }

  it('does not confirm when the selection changes', () => {
    render(<InlineDateTimePicker {...props} />);
    selectDate(new Date(2027, 2, 10, 18, 30));
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it('confirms the selected minute', () => {
    render(<InlineDateTimePicker {...props} />);
    selectDate(new Date(2027, 2, 10, 18, 30, 42));
    fireEvent.press(screen.getByRole('button', { name: 'Set reminder' }));
    expect(props.onConfirm.mock.calls).toEqual([[EXPECTED_TIME]]);
  });
});
