/** Expo fills these in while bundling, and only where each is spelled out in full. */
export function readFirebaseSettings() {
  const missing: string[] = [];
  const required = (name: string, value = '') => {
    if (!value.trim()) missing.push(name);
    return value.trim();
  };
  const options = {
    apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: required('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: required('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
  return { options, missing };
}
