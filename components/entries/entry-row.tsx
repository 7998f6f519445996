import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { Entry } from '@/domain/entry';
import { useEntryLabels } from '@/hooks/entries/use-entry-labels';

import { EntryStatusChip } from './entry-status-chip';

/** An entry on the screen of its tournament. */
export function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const router = useRouter();
  const { getHorseName, getClassNames } = useEntryLabels();
  return (
    <ListRow
      title={getHorseName(entry)}
      subtitle={getClassNames(entry)}
      trailing={<EntryStatusChip status={entry.status} />}
      onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
    />
  );
}
