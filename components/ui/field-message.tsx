import type { ReactNode } from 'react';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './layout';

/** The line under a field: its error if it has one, and otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error) {
    return (
      <Row accessible gap="xs" align="flex-start" role="alert" aria-live="polite">
        <Icon name="alert-circle" size="sm" color="danger" />
        <AppText variant="label" color="danger">
          {error}
        </AppText>
      </Row>
    );
  }
  if (!hint) return null;
  return (
    <AppText variant="caption" color="muted">
      {hint}
    </AppText>
  );
}
