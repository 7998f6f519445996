import type { ReactNode } from 'react';

import { AppText } from './app-text';
import { Card } from './card';

/** The empty state of one section of a screen. */
export function MessageCard({ message }: { message: string }): ReactNode {
  return (
    <Card>
      <AppText color="muted">{message}</AppText>
    </Card>
  );
}
