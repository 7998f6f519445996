import type { EditOutcome } from '@/domain/edits';
import type { RideEdit } from '@/domain/rides/ride-edits';
import type { AccountScope } from '@/services/data-scope';

export interface RideServices {
  sendEdit(edit: RideEdit): Promise<EditOutcome>;
}

export function createRideServices(_scope: AccountScope): RideServices {
  return { sendEdit: (edit) => Promise.reject(new Error(`No sender for ${edit.kind}.`)) };
}
