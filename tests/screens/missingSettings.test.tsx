import '@/locales/i18n';

import { render, screen } from '@testing-library/react-native';

import { MissingSettingsScreen } from '@/components/shell/MissingSettingsScreen';

test('the screen names each missing key', async () => {
  render(<MissingSettingsScreen missingKeys={['FIREBASE_API_KEY', 'FIREBASE_APP_ID']} />);
  expect(await screen.findByText(/FIREBASE_API_KEY, FIREBASE_APP_ID/)).toBeVisible();
});
