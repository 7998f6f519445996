import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { useSessionState } from '@/hooks/use-session';
import { isDeletionInterrupted } from '@/services/account/login';

/**
 * Appears when Firebase Auth has dropped the user or a deletion was interrupted. It is opaque,
 * because it floats over content.
 */
export function PasswordNeededBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useAppTheme();
  const sessionState = useSessionState();
  const isDeleting = isDeletionInterrupted(sessionState);

  if (!sessionState.needsPassword && !isDeleting) return null;
  return (
    <View style={{ backgroundColor: colors.background, borderRadius: RADIUS.control }}>
      <Banner
        tone="warning"
        icon="key"
        message={t(isDeleting ? 'account.delete.banner' : 'account.signInAgain.banner')}
        onPress={() => router.navigate(isDeleting ? '/delete-account' : '/sign-in-again')}
      />
    </View>
  );
}
