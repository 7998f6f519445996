import type { EditOutcome } from '@/domain/edits';
import type { RecordEdit } from '@/domain/record-edits';
import type { AccountScope } from '@/services/data-scope';

export async function sendRecordEdit(_scope: AccountScope, edit: RecordEdit): Promise<EditOutcome> {
  throw new Error(`No sender for edits of kind ${edit.kind}.`);
}
