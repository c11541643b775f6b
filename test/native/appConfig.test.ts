import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  },
);
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;

test('every picture that the config names exists', () => {
  const pictures = [...new Set(output.match(/\.\/assets\/[\w-]+\.png/g))];
  expect(pictures).toHaveLength(4);
  expect(pictures.filter((path) => !existsSync(path))).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('only the calendar has a purpose string, in the app’s own words', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCalendarsUsageDescription: expect.stringContaining('classes you cover'),
      NSCalendarsFullAccessUsageDescription: expect.stringContaining('classes you cover'),
    });
  });

  test('links open the app, it may refresh in the background, and an SOS may interrupt', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('understudy');
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('the privacy manifest declares no tracking', () => {
    const manifest = config.ios.privacyManifests;
    expect(manifest.NSPrivacyTracking).toBe(false);
    const tracked = manifest.NSPrivacyCollectedDataTypes.map(
      (type) => type.NSPrivacyCollectedDataTypeTracking,
    );
    expect(new Set(tracked)).toEqual(new Set([false]));
  });
} else {
  const { manifest } = android.manifest;

  test('the app’s manifest asks only for what the app uses', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual(['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR']);
  });

  test('app data is not backed up, and links open the app', () => {
    const [application] = manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(JSON.stringify(application.activity)).toContain('"android:scheme":"understudy"');
  });
}
