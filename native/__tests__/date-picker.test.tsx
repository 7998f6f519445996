import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/types/adapters';

import { NativeDatePicker } from '../date-picker';

jest.mock('@/utils/logger');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const showPicker = (
  Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open
) as jest.Mock;

const PROPS: DatePickerProps = {
  value: '2027-03-10',
  minimumDate: '2016-05-03',
  maximumDate: '2027-03-10',
  locale: 'de-DE',
  colorScheme: 'dark',
  accentColor: '#C9A2FF',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

function chooseDate(date: Date): void {
  showPicker.mock.lastCall[0].onValueChange({}, date);
}

beforeEach(() => jest.clearAllMocks());

it('allows the whole first and last day', () => {
  render(<NativeDatePicker {...PROPS} />);
  expect(showPicker.mock.lastCall[0]).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 10, 12),
    minimumDate: new Date(2016, 4, 3),
    maximumDate: new Date(2027, 2, 10, 23, 59, 59, 999),
  });
});

it('reports the local calendar date', () => {
  render(<NativeDatePicker {...PROPS} />);
  chooseDate(new Date(2027, 1, 1, 0, 30));
  expect(PROPS.onChange).toHaveBeenCalledWith('2027-02-01');
});

if (Platform.OS === 'ios') {
  it("is inline, in the app's language and colours", () => {
    render(<NativeDatePicker {...PROPS} />);
    expect(showPicker.mock.lastCall[0]).toMatchObject({
      display: 'inline',
      locale: 'de-DE',
      themeVariant: 'dark',
      accentColor: '#C9A2FF',
    });
  });

  it('stays open after a choice', () => {
    render(<NativeDatePicker {...PROPS} />);
    chooseDate(new Date(2027, 1, 1));
    expect(PROPS.onClose).not.toHaveBeenCalled();
  });
} else {
  it('closes after a choice', () => {
    render(<NativeDatePicker {...PROPS} />);
    chooseDate(new Date(2027, 1, 1));
    expect(PROPS.onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])('closes with no change after %s', (callbackName) => {
    render(<NativeDatePicker {...PROPS} />);
    showPicker.mock.lastCall[0][callbackName]();
    expect(PROPS.onClose).toHaveBeenCalledTimes(1);
    expect(PROPS.onChange).not.toHaveBeenCalled();
  });

  it('does not reopen when its props change', () => {
    const { rerender } = render(<NativeDatePicker {...PROPS} />);
    rerender(<NativeDatePicker {...PROPS} value="2027-02-01" onChange={jest.fn()} />);
    expect(showPicker).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(<NativeDatePicker {...PROPS} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
