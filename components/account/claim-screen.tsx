import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ConchoMark } from '@/components/ui/concho-mark';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SCREEN_MARGIN, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { BirthDateFields } from '@/domain/claim-form';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSessionState } from '@/hooks/use-session';
import { logWarning } from '@/utils/logger';

import { BirthDateStep } from './birth-date-step';
import { MemberNoStep } from './member-no-step';

export function ClaimScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { login } = useSessionState();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [step, setStep] = useState<'memberNo' | 'birthDate'>('memberNo');
  const [memberNo, setMemberNo] = useState('');
  const [birthDate, setBirthDate] = useState<BirthDateFields>({ day: '', month: '', year: '' });

  function signOut(): void {
    session.signOut().catch((error: Error) => showToast(getErrorMessage(error), 'danger'));
  }

  // The account may have been linked on another phone, or by a claim whose response was lost.
  useEffect(() => {
    session.refreshLink().catch((error: unknown) => logWarning('Could not check the link.', error));
  }, [session]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 'memberNo') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep('memberNo');
        return true;
      });
      return () => subscription.remove();
    }, [step]),
  );

  return (
    <Screen>
      <Row gap="md" style={styles.header}>
        {step === 'memberNo' ? (
          <ConchoMark size={TARGET_SIZE.minimum} />
        ) : (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => setStep('memberNo')}
          />
        )}
        <AppText variant="caption" color="muted" numberOfLines={1} style={styles.email}>
          {login?.email}
        </AppText>
        <Button variant="link" label={t('account.signOut')} onPress={signOut} />
      </Row>
      {step === 'memberNo' ? (
        <MemberNoStep
          initialMemberNo={memberNo}
          onContinue={(enteredMemberNo) => {
            setMemberNo(enteredMemberNo);
            setStep('birthDate');
          }}
        />
      ) : (
        <BirthDateStep memberNo={memberNo} fields={birthDate} onChange={setBirthDate} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  email: { flex: 1 },
});
