import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { FormBody } from '@/components/ui/form-body';
import { PageIntro } from '@/components/ui/page-intro';
import { Screen, StackHeader } from '@/components/ui/screen';
import { useSessionState } from '@/hooks/use-session';

import { SIGN_IN_KEYBOARD_CLEARANCE, SignInForm } from './sign-in-form';

export function SignInAgainScreen(): ReactNode {
  const { t } = useTranslation();
  const { login } = useSessionState();
  return (
    <Screen>
      <StackHeader />
      <FormBody keyboardClearance={SIGN_IN_KEYBOARD_CLEARANCE}>
        <PageIntro
          title={t('account.signInAgain.title')}
          message={t('account.signInAgain.message')}
        />
        {login?.requestedEmail !== undefined && (
          <Banner
            tone="accent"
            message={t('account.signInAgain.emailHint', { email: login.requestedEmail })}
          />
        )}
        <SignInForm initialEmail={login?.email} />
      </FormBody>
    </Screen>
  );
}
