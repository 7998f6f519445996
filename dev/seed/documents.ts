import { createSampleRecord } from '@/dev/documents/sample-documents';
import { adminFirestore } from '@/dev/emulator-admin';
import { addDays, getLocalDate } from '@/domain/dates';
import { documentSchema, type DocumentKind } from '@/domain/documents/document';

const AGE_DAYS: [DocumentKind, number][] = [
  ['rulebook', 9],
  ['patternbook', 40],
  ['conditions', 56],
];

/** Each record's id is its kind. The document server must be running, because the trigger reads it. */
export async function seedDocuments(filesBaseUrl: string): Promise<void> {
  const today = getLocalDate(Date.now());
  for (const [kind, ageDays] of AGE_DAYS) {
    const record = await createSampleRecord(filesBaseUrl, kind, addDays(today, -ageDays));
    await adminFirestore.doc(`documents/${kind}`).set(record);
  }
}

/** Replaces the seeded rulebook with its next revision, dated today. */
export async function publishNewerRulebook(): Promise<void> {
  const reference = adminFirestore.doc('documents/rulebook');
  const current = documentSchema.parse({ ...(await reference.get()).data(), id: reference.id });
  const revision = Number(current.version.split('.')[1]) + 1;
  const today = getLocalDate(Date.now());
  await reference.set(await createSampleRecord(current.fileUrl, 'rulebook', today, revision));
}
