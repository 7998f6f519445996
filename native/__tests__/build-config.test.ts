import { PUBLIC_VARIABLES } from '@/dev/testing/build-variables';

import { readBuildConfig } from '../build-config';

beforeEach(() => {
  Object.assign(process.env, PUBLIC_VARIABLES);
});

it('reads the Firebase options and the association details', () => {
  expect(readBuildConfig()).toEqual({
    firebaseOptions: {
      apiKey: 'demo-api-key',
      projectId: 'demo-association',
      appId: 'demo-app-id',
    },
    association: {
      officeEmail: 'office@example.org',
      officePhone: '+49 221 4710 100',
      privacyUrl: 'https://example.org/privacy',
      imprintUrl: 'https://example.org/imprint',
    },
  });
});

it.each(Object.keys(PUBLIC_VARIABLES))('names %s when it is missing', (name) => {
  delete process.env[name];
  expect(readBuildConfig).toThrow(`Missing environment variables: ${name}.`);
});

it('names every blank variable', () => {
  process.env.EXPO_PUBLIC_OFFICE_EMAIL = '';
  process.env.EXPO_PUBLIC_OFFICE_PHONE = ' ';
  expect(readBuildConfig).toThrow(': EXPO_PUBLIC_OFFICE_EMAIL, EXPO_PUBLIC_OFFICE_PHONE.');
});
