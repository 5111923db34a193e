import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildDateTimePickerProps } from '../../../../test/factories';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const props = buildDateTimePickerProps();

describe('IosDateTimePicker', () => {
  it('shows the value in the device zone', () => {
    render(<IosDateTimePicker {...props} value="2027-04-05" />);

    expect(screen.getByLabelText('Start date')).toHaveProp('value', new Date(2027, 3, 5));
  });

  it.each([
    ['date', '2027-04-05', '2027-04-08'],
    ['time', '12:00', '19:30'],
  ] as const)('reports a %s change from %s to %s', (mode, value, expectedValue) => {
    render(<IosDateTimePicker {...props} mode={mode} value={value} />);

    fireEvent(screen.getByLabelText('Start date'), 'valueChange', {}, new Date(2027, 3, 8, 19, 30));

    expect(props.onChange).toHaveBeenCalledWith(expectedValue);
  });
});
