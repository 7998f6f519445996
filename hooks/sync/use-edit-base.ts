import { useState } from 'react';

import { areRecordsEqual } from '@/domain/record-edits';

/**
 * Returns `record` as the member saw it, for the `before` of a form's edit. A field in `changes`
 * keeps the value that the member typed over, so a refetch cannot hide a conflict in that field.
 */
export function useEditBase<Fields extends object>(
  record: Fields,
  changes: Partial<Record<keyof Fields, unknown>>,
): Fields {
  const [previousBase, setPreviousBase] = useState(record);
  const base = { ...record };
  for (const name in changes) base[name] = previousBase[name];
  if (!areRecordsEqual(previousBase, base)) setPreviousBase(base);
  return base;
}
