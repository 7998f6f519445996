import type { ReactNode } from 'react';

export function ReminderControls(): ReactNode {
  return null;
}
