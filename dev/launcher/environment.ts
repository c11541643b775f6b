import { localAddresses, LOOPBACK, PROJECT_ID } from '../addresses';

export const addresses = localAddresses(
  Number(process.env.UNDERSTUDY_PORT_OFFSET ?? 0),
  process.env.UNDERSTUDY_HOST ?? LOOPBACK,
);

/**
 * Points this process and its children at the emulators. Left alone, the Admin SDK asks a cloud metadata
 * address for credentials, and the Firebase CLI and Expo call their makers.
 */
export function stayLocal(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${addresses.host}:${addresses.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${addresses.host}:${addresses.ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}
