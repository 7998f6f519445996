import { serverTimestamp } from 'firebase/firestore/lite';

import { horseSchema, vaccinationSchema } from '@/domain/animals';
import type { EditOutcome } from '@/domain/edits';
import { replaceVaccination, updateHorse } from '@/domain/horse-profile';
import { memberSchema } from '@/domain/member';
import type {
  HorseNotesEdit,
  ProfileEdit,
  RecordEdit,
  VaccinationEdit,
} from '@/domain/record-edits';
import { getHorsesResource } from '@/services/animals/horses-resource';
import type { AccountScope } from '@/services/data-scope';
import { getMemberResource } from '@/services/member-resource';
import { isPermissionDenied } from '@/services/membership';

import { compareAndWrite } from './compare-and-write';

async function sendProfileEdit(
  scope: AccountScope,
  { before, after }: ProfileEdit,
): Promise<EditOutcome> {
  const { outcome, record } = await compareAndWrite(scope.backend, {
    path: `members/${after.id}`,
    schema: memberSchema,
    before,
    after,
    extraFields: { updatedAt: serverTimestamp() },
  });
  await scope.cache.updateData(getMemberResource(scope), (member) => record ?? member);
  return outcome;
}

async function sendHorseNotesEdit(
  scope: AccountScope,
  { before, after }: HorseNotesEdit,
): Promise<EditOutcome> {
  const { outcome, record } = await compareAndWrite(scope.backend, {
    path: `horses/${after.id}`,
    schema: horseSchema,
    before,
    after,
  });
  await scope.cache.updateData(getHorsesResource(scope), (horses) =>
    updateHorse(horses, after.id, (horse) => ({ ...horse, ...record })),
  );
  return outcome;
}

async function sendVaccinationEdit(
  scope: AccountScope,
  { horse: { id: horseId }, vaccinationId, before, after }: VaccinationEdit,
): Promise<EditOutcome> {
  const { outcome, record } = await compareAndWrite(scope.backend, {
    path: `horses/${horseId}/vaccinations/${vaccinationId}`,
    schema: vaccinationSchema,
    before,
    after,
    extraFields: { horseId },
  });
  await scope.cache.updateData(getHorsesResource(scope), (horses) =>
    updateHorse(horses, horseId, (horse) => replaceVaccination(horse, vaccinationId, record)),
  );
  return outcome;
}

/** Sends `edit`, and caches the record that the server then holds, also after a conflict. */
export async function sendRecordEdit(scope: AccountScope, edit: RecordEdit): Promise<EditOutcome> {
  if (edit.kind === 'profile') return sendProfileEdit(scope, edit);
  try {
    if (edit.kind === 'horseNotes') return await sendHorseNotesEdit(scope, edit);
    return await sendVaccinationEdit(scope, edit);
  } catch (error) {
    // The usual cause is a change of owner or riders, which the cached list lacks.
    if (isPermissionDenied(error)) void scope.cache.refreshData(getHorsesResource(scope));
    throw error;
  }
}
