import { render, screen } from '@testing-library/react-native';
import { launch, SETTINGS } from './system/launch';

test('a build without a Firebase setting names it', () => {
  const Root = launch({ ...SETTINGS, EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' ' });
  render(<Root />);
  expect(screen.getByText(/^Set EXPO_PUBLIC_FIREBASE_PROJECT_ID in \.env/)).toBeOnTheScreen();
});
