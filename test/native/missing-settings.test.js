import { render, screen } from '@testing-library/react-native';
import { loadPhoneEntry } from './support/phone-entry';

test('a build without Firebase settings names the missing variables', () => {
  const Root = loadPhoneEntry({ apiKey: 'set', projectId: ' ' });
  render(<Root />);

  expect(screen.getByText('EXPO_PUBLIC_FIREBASE_PROJECT_ID')).toBeOnTheScreen();
  expect(screen.queryByText('EXPO_PUBLIC_FIREBASE_API_KEY')).toBeNull();
});
