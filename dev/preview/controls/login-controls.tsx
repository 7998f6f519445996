import { signOut } from 'firebase/auth';
import type { ReactNode } from 'react';

import { logSystemAction } from '@/dev/preview/system-log';
import { TEST_LOGINS, TEST_PASSWORD, UNCLAIMED_MEMBERS } from '@/dev/test-logins';
import type { AppServices } from '@/services/app-services';

export function LoginControls({ services }: { services: AppServices }): ReactNode {
  async function switchLogin(email: string): Promise<void> {
    try {
      await services.session.signIn({ email, password: TEST_PASSWORD });
    } catch (error) {
      logSystemAction(`Test login failed: ${String(error)}`);
    }
  }

  return (
    <fieldset>
      <legend>Test logins</legend>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <button key={email} title={email} onClick={() => void switchLogin(email)}>
          {description}
        </button>
      ))}
      <button onClick={() => void signOut(services.adapters.firebase.auth)}>
        Expire the token
      </button>
      <p>
        Claimable:{' '}
        {UNCLAIMED_MEMBERS.map(({ memberNo, birthDate }) => `${memberNo} (${birthDate})`).join(
          ', ',
        )}
      </p>
    </fieldset>
  );
}
