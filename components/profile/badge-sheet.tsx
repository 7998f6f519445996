import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ConchoMark } from '@/components/ui/concho-mark';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { ValueRow } from '@/components/ui/value-row';
import { SPACING } from '@/constants/theme';
import type { Badge } from '@/domain/awards';
import { useFormatters } from '@/hooks/use-formatters';
import { getConchoMetal } from '@/utils/concho-metal';

const CONCHO_SIZE = 160;

export function BadgeSheet({ badge, onClose }: { badge: Badge; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Sheet title={badge.title} onClose={onClose}>
      <Column align="center" style={styles.concho}>
        <ConchoMark size={CONCHO_SIZE} metal={getConchoMetal(badge.level)} />
      </Column>
      <RowGroup>
        {badge.level ? <ValueRow label={t('profile.badges.level')} value={badge.level} /> : null}
        <ValueRow
          label={t('profile.badges.awardedOn')}
          value={formatDate(badge.awardedOn, 'longDate')}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ concho: { paddingVertical: SPACING.md } });
