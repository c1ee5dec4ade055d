import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, runAndSettle } from '../../../test/interactions';
import { createSignedInPhone, launchApp } from '../../../test/renderApp';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

test.each([
  ['Date', '2027-01-05T23:30:00+13:00', 'Date: Jan 5'],
  ['Time', '2026-01-01T07:15:00+13:00', 'Time: 7:15 AM'],
])(
  "the system's %s picker is read in the phone's time zone",
  async (label, pickedInstant, expected) => {
    const phone = await createSignedInPhone({ locale: { timeZone: 'Pacific/Auckland' } });
    phone.services.DateTimePicker = NativeDateTimePicker;
    await launchApp(phone);
    await pressButton('Dose details');
    await pressButton(new RegExp(`^${label}: `));

    await runAndSettle(() =>
      screen.UNSAFE_getByType('SystemPicker').props.onValueChange({}, new Date(pickedInstant)),
    );
    // Android's dialog has its own OK button.
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  },
);
