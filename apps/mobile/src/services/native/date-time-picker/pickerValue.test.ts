import { formatPickerValue, parseMinimumDate, parsePickerValue } from './pickerValue';

describe('parsePickerValue', () => {
  it('parses a date as midnight in the device zone', () => {
    expect(parsePickerValue('2027-04-05', 'date')).toEqual(new Date(2027, 3, 5));
  });

  it('parses a time in the device zone', () => {
    const date = parsePickerValue('02:30', 'time');

    expect([date.getHours(), date.getMinutes()]).toEqual([2, 30]);
  });
});

describe('formatPickerValue', () => {
  it.each([
    ['start', new Date(2027, 3, 5, 0, 0)],
    ['end', new Date(2027, 3, 5, 23, 59)],
  ])('keeps the device date at the %s of the day', (_description, date) => {
    expect(formatPickerValue(date, 'date')).toBe('2027-04-05');
  });

  it('pads hours and minutes', () => {
    expect(formatPickerValue(new Date(2027, 3, 5, 0, 5), 'time')).toBe('00:05');
  });
});

describe('parseMinimumDate', () => {
  it('ignores the minimum date in time mode', () => {
    expect(parseMinimumDate('2027-04-05', 'time')).toBeUndefined();
  });
});
