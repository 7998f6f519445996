import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ConchoMark } from '@/components/ui/concho-mark';
import { FormBody } from '@/components/ui/form-body';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';

import { SIGN_IN_KEYBOARD_CLEARANCE, SignInForm } from './sign-in-form';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen hasGlow>
      <FormBody keyboardClearance={SIGN_IN_KEYBOARD_CLEARANCE}>
        <Column gap="xs" align="center" justify="center" style={styles.brand}>
          <ConchoMark size={96} />
          <AppText variant="display" role="heading" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText color="muted" align="center">
            {t('account.tagline')}
          </AppText>
        </Column>
        <Column gap="sm">
          <SignInForm />
          <Button
            variant="secondary"
            label={t('account.createAccount')}
            onPress={() => router.navigate('/create-account')}
          />
        </Column>
        <Column justify="flex-end" style={styles.documents}>
          <Button
            variant="link"
            icon="book-outline"
            label={t('account.publicDocuments')}
            onPress={() => router.navigate('/public-documents')}
          />
        </Column>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.sm },
  documents: { flexGrow: 1 },
});
