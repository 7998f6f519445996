import { adminFirestore } from '@/dev/emulator-admin';

const BATCH_SIZE = 500;

/** Writes each record under its `id`, replacing the document of an earlier run. */
export async function writeRecords<SeedRecord extends { id: string }>(
  records: SeedRecord[],
  collectionPath: string | ((record: SeedRecord) => string),
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = adminFirestore.batch();
    for (const record of records.slice(startIndex, startIndex + BATCH_SIZE)) {
      const { id, ...fields } = record;
      const path = typeof collectionPath === 'string' ? collectionPath : collectionPath(record);
      batch.set(adminFirestore.collection(path).doc(id), fields);
    }
    await batch.commit();
  }
}
