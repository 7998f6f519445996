import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { useSessionState } from '@/hooks/use-session';

/** Appears when Firebase Auth has dropped the user. It is opaque, because it floats over content. */
export function PasswordNeededBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useAppTheme();
  const { needsPassword } = useSessionState();

  if (!needsPassword) return null;
  return (
    <View style={{ backgroundColor: colors.background, borderRadius: RADIUS.control }}>
      <Banner
        tone="warning"
        icon="key"
        message={t('account.signInAgain.banner')}
        onPress={() => router.push('/sign-in-again')}
      />
    </View>
  );
}
