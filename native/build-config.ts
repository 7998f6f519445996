// app.config.ts loads this module in Node, so it imports nothing at run time.
import type { FirebaseOptions } from 'firebase/app';

import type { AssociationConfig } from '@/types/adapters';

export interface BuildConfig {
  firebaseOptions: FirebaseOptions;
  association: Omit<AssociationConfig, 'appVersion'>;
}

/** Throws an error that names every variable in `variables` that is unset or blank. */
export function assertVariablesSet<Name extends string>(
  variables: Record<Name, string | undefined>,
): asserts variables is Record<Name, string> {
  const missingNames = Object.entries<string | undefined>(variables)
    .filter(([, value]) => !value?.trim())
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
}

export function readBuildConfig(): BuildConfig {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_OFFICE_EMAIL: process.env.EXPO_PUBLIC_OFFICE_EMAIL,
    EXPO_PUBLIC_OFFICE_PHONE: process.env.EXPO_PUBLIC_OFFICE_PHONE,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_IMPRINT_URL: process.env.EXPO_PUBLIC_IMPRINT_URL,
  };
  assertVariablesSet(variables);

  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    association: {
      officeEmail: variables.EXPO_PUBLIC_OFFICE_EMAIL,
      officePhone: variables.EXPO_PUBLIC_OFFICE_PHONE,
      privacyUrl: variables.EXPO_PUBLIC_PRIVACY_URL,
      imprintUrl: variables.EXPO_PUBLIC_IMPRINT_URL,
    },
  };
}
