import type { ReactNode } from 'react';

export function RideControls(): ReactNode {
  return null;
}
