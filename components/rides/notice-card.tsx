import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import type { Tone } from '@/components/ui/tone';

interface NoticeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The buttons that solve the problem. */
  children: ReactNode;
}

export function RideNoticeCard({
  icon,
  tone,
  title,
  message,
  children,
}: NoticeCardProps): ReactNode {
  return (
    <Card>
      <Column gap="md">
        <Row accessible aria-live="polite" gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column fill>
            <AppText variant="section">{title}</AppText>
            <AppText variant="caption" color="muted">
              {message}
            </AppText>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}
