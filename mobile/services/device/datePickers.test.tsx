import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { i18n } from '@/i18n/i18n';
import { AndroidDatePicker, IosDatePicker } from './datePickers';

const props = {
  value: '2027-01-05',
  latest: '2027-01-07',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};
const JANUARY_6_BEFORE_MIDNIGHT = new Date(2027, 0, 6, 23, 30);

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  test('passes its dates in the local time zone', () => {
    render(<AndroidDatePicker {...props} />);
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 0, 5),
      maximumDate: new Date(2027, 0, 7, 23, 59, 59, 999),
    });
  });

  test('does not reopen the dialog when it renders again', () => {
    render(<AndroidDatePicker {...props} />);
    screen.rerender(<AndroidDatePicker {...props} onPick={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('returns the local calendar date', () => {
    render(<AndroidDatePicker {...props} />);
    getDialogOptions().onValueChange({}, JANUARY_6_BEFORE_MIDNIGHT);
    expect(props.onPick).toHaveBeenCalledWith('2027-01-06');
  });

  test('dismisses the dialog on unmount', () => {
    render(<AndroidDatePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  async function selectJanuary6() {
    await renderAsync(<IosDatePicker {...props} />);
    const calendar = screen.UNSAFE_getByType(DateTimePicker);
    fireEvent(calendar, 'valueChange', {}, JANUARY_6_BEFORE_MIDNIGHT);
  }

  test('returns nothing until the selection is confirmed', async () => {
    await selectJanuary6();
    expect(props.onPick).not.toHaveBeenCalled();
  });

  test('returns the local calendar date on confirmation', async () => {
    await selectJanuary6();
    fireEvent.press(screen.getByRole('button', { name: i18n.t('common.useDate') }));
    expect(props.onPick).toHaveBeenCalledWith('2027-01-06');
  });
});
