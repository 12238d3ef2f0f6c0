import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

test('the native wheel’s change arrives as a Date', () => {
  const onChange = jest.fn();
  const expectedDate = new Date('2027-02-10T21:30');
  render(
    <NativeDateTimePicker
      label="Reminder"
      mode="time"
      value={new Date('2027-02-10T21:00')}
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByLabelText('Reminder'), 'change', {
    nativeEvent: { timestamp: expectedDate.getTime() },
  });

  expect(onChange).toHaveBeenCalledWith(expectedDate);
});
