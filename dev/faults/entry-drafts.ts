import { randomUUID } from 'node:crypto';

import type { Horse } from '@/domain/animals';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Tournament, TournamentClass } from '@/domain/tournament';

export function buildEntryDraft(
  tournament: Tournament,
  horse: Horse,
  classes: TournamentClass[],
): EntryDraft {
  const { id: horseId, name: horseName } = horse;
  return { id: randomUUID(), tournament, horseId, horseName, classes, wasSent: false };
}
