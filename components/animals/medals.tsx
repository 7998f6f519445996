import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { ConchoMark } from '@/components/ui/concho-mark';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { MessageCard } from '@/components/ui/message-card';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import type { HorseMedal } from '@/domain/awards';
import { useFormatters } from '@/hooks/use-formatters';
import { getConchoMetal } from '@/utils/concho-metal';

const MAX_SUMMARY_CONCHOS = 3;
const CONCHO_SIZE = 36;

/** The latest medals and their count, for the hero card. */
export function MedalSummary({ medals }: { medals: HorseMedal[] }): ReactNode {
  const { t } = useTranslation();
  if (medals.length === 0) return null;
  return (
    <Row gap="xs" style={styles.summary}>
      {medals.slice(0, MAX_SUMMARY_CONCHOS).map(({ id, title }) => (
        <ConchoMark key={id} size={CONCHO_SIZE} metal={getConchoMetal(title)} />
      ))}
      <AppText variant="caption" color="muted" style={styles.count}>
        {t('animals.medals.count', { count: medals.length })}
      </AppText>
    </Row>
  );
}

export function MedalsSection({ medals }: { medals: HorseMedal[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Section icon="medal" title={t('animals.medals.title')}>
      {medals.length === 0 ? (
        <MessageCard message={t('animals.medals.empty')} />
      ) : (
        <RowGroup>
          {medals.map(({ id, title, awardedOn }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={formatDate(awardedOn)}
              leading={<ConchoMark size={CONCHO_SIZE} metal={getConchoMetal(title)} />}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.sm },
  count: { paddingLeft: SPACING.xs },
});
