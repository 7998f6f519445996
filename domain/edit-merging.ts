import type { Edit } from './edits';
import { replaceVaccination, updateHorse, type HorseProfile } from './horse-profile';
import type { Member } from './member';
import { getChangedFields } from './record-edits';

// Only the changed fields are merged, so a pending edit hides no newer value of another field.

export function mergeMemberEdit(member: Member, edit: Edit): Member {
  if (edit.kind !== 'profile') return member;
  return { ...member, ...getChangedFields(edit.before, edit.after) };
}

export function mergeHorseEdit(horses: HorseProfile[], edit: Edit): HorseProfile[] {
  switch (edit.kind) {
    case 'horseNotes':
      return updateHorse(horses, edit.after.id, (horse) => ({ ...horse, notes: edit.after.notes }));
    case 'vaccination':
      return updateHorse(horses, edit.horse.id, (horse) =>
        replaceVaccination(horse, edit.vaccinationId, edit.after),
      );
    default:
      return horses;
  }
}

/** Returns the id of the horse whose notes or vaccinations `edit` changes. */
export function getEditedHorseId(edit: Edit): string | null {
  if (edit.kind === 'horseNotes') return edit.after.id;
  return edit.kind === 'vaccination' ? edit.horse.id : null;
}
