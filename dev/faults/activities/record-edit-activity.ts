import { adminFirestore } from '@/dev/emulator-admin';
import type { AppProcess } from '@/dev/faults/app-process';
import { horseSchema, type Horse, type Vaccination } from '@/domain/animals';
import { mergeHorseEdit, mergeMemberEdit } from '@/domain/edit-merging';
import type { Edit } from '@/domain/edits';
import type { Member } from '@/domain/member';
import { getHorsesResource } from '@/services/animals/horses-resource';
import { getMemberResource } from '@/services/member-resource';

import { ExpectedState, type Action, type Activity } from './activity';

interface RecordState {
  street: string;
  horseNotes: string | null;
  /** The vet of each dose, by vaccination id. */
  vets: Record<string, string | null>;
}

interface ShownRecords {
  profile: Member;
  horse: Horse;
  vaccinations: Vaccination[];
}

async function readShownRecords({ member }: AppProcess): Promise<ShownRecords> {
  const edits = (await member.editQueue.pendingEdits.getState()).items.map(({ edit }) => edit);
  const profile = await member.cache.getCachedData(getMemberResource(member));
  const horses = await member.cache.getCachedData(getHorsesResource(member));
  const [horse] = edits.reduce(mergeHorseEdit, horses ?? []);
  if (!profile || !horse) throw new Error('The cache has lost the member or the horse.');
  return {
    profile: edits.reduce(mergeMemberEdit, profile),
    horse: horseSchema.parse(horse),
    vaccinations: horse.vaccinations,
  };
}

/** Edits the profile and the horse's notes, and adds, changes and deletes vaccinations. */
export class RecordEditActivity implements Activity {
  private readonly expected: ExpectedState<RecordState>;

  constructor(
    { street }: Member,
    private readonly horse: Horse,
  ) {
    this.expected = new ExpectedState({ street, horseNotes: horse.notes, vets: {} });
  }

  async prepare({ member }: AppProcess): Promise<void> {
    await member.cache.getFreshData(getMemberResource(member));
    await member.cache.getFreshData(getHorsesResource(member));
  }

  async listActions(app: AppProcess): Promise<Action[]> {
    const { profile, horse, vaccinations } = await readShownRecords(app);
    const text = `Text ${app.phone.nowMs}`;
    const newDose: Vaccination = {
      id: `dose-${app.phone.nowMs}`,
      vaccine: 'influenza',
      date: '2026-04-01',
      vet: text,
      createdBy: profile.id,
    };
    const [dose] = vaccinations;
    return [
      this.createAction(
        app,
        { street: text },
        {
          kind: 'profile',
          before: profile,
          after: { ...profile, street: text },
        },
      ),
      this.createAction(
        app,
        { horseNotes: text },
        {
          kind: 'horseNotes',
          before: horse,
          after: { ...horse, notes: text },
        },
      ),
      this.createDoseAction(app, newDose.id, null, newDose),
      ...(dose
        ? [
            this.createDoseAction(app, dose.id, dose, { ...dose, vet: text }),
            this.createDoseAction(app, dose.id, dose, null),
          ]
        : []),
    ];
  }

  async verifyPhone(app: AppProcess): Promise<void> {
    const { profile, horse, vaccinations } = await readShownRecords(app);
    const vets = Object.fromEntries(vaccinations.map(({ id, vet }) => [id, vet]));
    expect(vaccinations).toHaveLength(Object.keys(vets).length);
    this.expected.verifyState({ street: profile.street, horseNotes: horse.notes, vets });
  }

  async verifyServer(): Promise<void> {
    const horseRef = adminFirestore.doc(`horses/${this.horse.id}`);
    const [profile, horse, vaccinations] = await Promise.all([
      adminFirestore.doc(`members/${this.horse.ownerMemberId}`).get(),
      horseRef.get(),
      horseRef.collection('vaccinations').get(),
    ]);
    expect({
      street: profile.get('street'),
      horseNotes: horse.get('notes'),
      vets: Object.fromEntries(vaccinations.docs.map((dose) => [dose.id, dose.get('vet')])),
    }).toEqual(this.expected.confirmed);
  }

  private createDoseAction(
    app: AppProcess,
    vaccinationId: string,
    before: Vaccination | null,
    after: Vaccination | null,
  ): Action {
    const vets = { ...this.expected.confirmed.vets };
    if (after) vets[vaccinationId] = after.vet;
    else delete vets[vaccinationId];
    const edit: Edit = { kind: 'vaccination', horse: this.horse, vaccinationId, before, after };
    return this.createAction(app, { vets }, edit);
  }

  private createAction({ member }: AppProcess, changes: Partial<RecordState>, edit: Edit): Action {
    const next = { ...this.expected.confirmed, ...changes };
    return {
      name: `edit ${JSON.stringify(changes)}`,
      perform: () => this.expected.applyChange(next, () => member.editQueue.enqueueEdit(edit)),
    };
  }
}
