import { render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { notificationModules } from './system/notifications';
import { launch, SETTINGS } from './system/launch';

test('the production entry shows its first screen, and prompts for nothing', async () => {
  const Root = launch(SETTINGS);
  expect(isTaskDefined('understudy-refresh')).toBe(true);

  render(<Root />);
  expect(await screen.findByRole('button', { name: 'Sign in' }, { timeout: 50_000 })).toBeOnTheScreen();
  expect(
    notificationModules.ExpoNotificationPermissionsModule.requestPermissionsAsync,
  ).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
}, 300_000);
