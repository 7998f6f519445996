/** Fictional values for every variable that the production entry requires. */
export const PUBLIC_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-association',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app-id',
  EXPO_PUBLIC_OFFICE_EMAIL: 'office@example.org',
  EXPO_PUBLIC_OFFICE_PHONE: '+49 221 4710 100',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.org/privacy',
  EXPO_PUBLIC_IMPRINT_URL: 'https://example.org/imprint',
};
