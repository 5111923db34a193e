import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { buildDateTimePickerProps } from '../../../../test/factories';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);
const props = buildDateTimePickerProps();

function confirmDialog(date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  dialog.open.mock.lastCall?.[0].onValueChange?.(event, date);
}

function cancelDialog(): void {
  dialog.open.mock.lastCall?.[0].onDismiss?.();
}

describe('AndroidDateTimePicker', () => {
  it('opens the dialog with the value and the minimum date', () => {
    render(<AndroidDateTimePicker {...props} value="2027-04-05" minimumDate="2027-04-01" />);

    expect(dialog.open).toHaveBeenCalledWith(
      expect.objectContaining({ value: new Date(2027, 3, 5), minimumDate: new Date(2027, 3, 1) }),
    );
  });

  it('does not reopen the dialog when a handler changes', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...props} onChange={jest.fn()} />);

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('reports the confirmed date to the latest handler', () => {
    const onChange = jest.fn();
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} onChange={onChange} />);

    confirmDialog(new Date(2027, 3, 8));

    expect(onChange).toHaveBeenCalledWith('2027-04-08');
  });

  it('closes when the dialog is confirmed', () => {
    render(<AndroidDateTimePicker {...props} />);

    confirmDialog(new Date(2027, 3, 8));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change when the dialog is cancelled', () => {
    render(<AndroidDateTimePicker {...props} />);

    cancelDialog();

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('dismisses the dialog on unmount', () => {
    render(<AndroidDateTimePicker {...props} mode="date" />);

    screen.unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('date');
  });

  it('does not report a dismissal after unmount', () => {
    render(<AndroidDateTimePicker {...props} />);
    screen.unmount();

    cancelDialog();

    expect(props.onClose).not.toHaveBeenCalled();
  });
});
