import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppServices } from '@/context/services-context';
import { signInFormSchema, type Credentials } from '@/domain/credentials';
import { useAuthMutation } from '@/hooks/account/use-auth-mutation';

import { LoginEmailField, PasswordField } from './credential-fields';

/** The height from the password field down to the end of the submit button. */
export const SIGN_IN_KEYBOARD_CLEARANCE = TARGET_SIZE.button + SPACING.xxl;

export function SignInForm({ initialEmail = '' }: { initialEmail?: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { session } = useAppServices();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { submitValues, isPending, errorMessage } = useAuthMutation({
    mutationFn: (credentials: Credentials) => session.signIn(credentials),
  });
  const submitForm = handleSubmit(submitValues);

  return (
    <Column gap="md">
      <LoginEmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant="link"
        label={t('account.forgotPassword')}
        style={styles.forgotPassword}
        onPress={() =>
          router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } })
        }
      />
      <Button label={t('account.signIn')} isBusy={isPending} onPress={submitForm} />
    </Column>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
