import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ForgotPasswordScreen } from '@/components/account/forgot-password-screen';

export default function ForgotPasswordRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <ForgotPasswordScreen initialEmail={email} />;
}
