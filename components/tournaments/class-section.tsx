import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Section } from '@/components/ui/section';
import { getClassOptions } from '@/domain/entry-form';
import type { CachedQuery } from '@/hooks/use-cached-query';
import type { ClassList } from '@/services/tournaments/tournament-resources';

import { ClassRow } from './class-row';

interface ClassSectionProps {
  query: CachedQuery<ClassList>;
  /** False once nobody can enter any more. */
  showsCapacity: boolean;
}

export function ClassSection({ query, showsCapacity }: ClassSectionProps): ReactNode {
  const { t } = useTranslation();
  const { data } = query;
  const classes = (data?.classes ?? []).map((item) =>
    showsCapacity ? item : { ...item, maxStarters: null },
  );
  return (
    <Section icon="trophy" title={t('tournaments.classes.title')}>
      {!data && <QueryFallback query={query} rowCount={2} />}
      {data && classes.length === 0 && (
        <Banner tone="muted" message={t('tournaments.classes.empty')} />
      )}
      {data && classes.length > 0 && (
        <RowGroup>
          {getClassOptions(classes, data.starterCounts, []).map((option) => (
            <ClassRow key={option.id} option={option} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
