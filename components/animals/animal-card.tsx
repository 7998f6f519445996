import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';

interface AnimalCardProps {
  icon: 'horse' | 'dog';
  name: string;
  details: string;
  route: Href;
  chips?: ReactNode;
}

export function AnimalCard({ icon, name, details, route, chips }: AnimalCardProps): ReactNode {
  const router = useRouter();
  return (
    <Card onPress={() => router.navigate(route)}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column fill gap="sm">
          <Column>
            <AppText variant="section">{name}</AppText>
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
          </Column>
          {chips && (
            <Row gap="xs" wrap>
              {chips}
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" size="sm" color="muted" />
      </Row>
    </Card>
  );
}
