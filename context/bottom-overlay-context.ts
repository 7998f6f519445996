import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of what floats over the bottom of a tab, above the safe area. */
export const BottomOverlayContext = createContext(0);

/** Returns the height at the bottom of the screen that content must stay clear of. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + use(BottomOverlayContext);
}
