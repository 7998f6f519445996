import { useRouter } from 'expo-router';

import { useStartPath } from './use-start-path';

/** Returns a function that closes the screen, also when a deep link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const startPath = useStartPath();
  return () => (router.canGoBack() ? router.back() : router.replace(startPath));
}
