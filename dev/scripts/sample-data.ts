import { startDocumentServer } from '@/dev/documents/document-server';
import { LOOPBACK_HOST, PORTS } from '@/dev/emulators';
import { seedDocuments } from '@/dev/seed/documents';
import { seedDatabase, type SeedOptions } from '@/dev/seed/seed-database';

import type { ScriptScope } from './run-script';

interface SampleDataOptions extends SeedOptions {
  /** The interface that the document server listens on. */
  listenHost?: string;
  /** The host in each document's `fileUrl`. */
  publicHost?: string;
}

/** Seeds the running emulators, and serves the PDFs that the seeded documents refer to. */
export async function serveSampleData(
  scope: ScriptScope,
  { scale, listenHost = LOOPBACK_HOST, publicHost = LOOPBACK_HOST }: SampleDataOptions = {},
): Promise<void> {
  console.log('Seeding the emulators…');
  await seedDatabase({ scale });
  const server = await startDocumentServer(listenHost);
  scope.addCleanup(() => server.close());
  // Written with triggers on, because `indexDocument` extracts the page text.
  await seedDocuments(`http://${publicHost}:${PORTS.files}`);
}
