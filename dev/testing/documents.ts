import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import { PDFDocument, StandardFonts } from 'pdf-lib';

import { adminFirestore } from '@/dev/emulator-admin';
import { LOOPBACK_HOST } from '@/dev/emulators';
import type { AssociationDocument } from '@/domain/documents/document';
import { getPageTextPath, INDEX_STATUS_ID } from '@/domain/documents/page-text';

import { insertRecord } from './fixtures';

type DocumentFields = Partial<Omit<AssociationDocument, 'id'>>;

/** Returns a PDF with one page for each string, in which `\n` starts a line. */
export async function createTextPdf(pageTexts: string[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) pdf.addPage().drawText(text, { x: 40, y: 780, size: 12, font });
  return pdf.save();
}

/** Publishes documents as the office does, with their files on a loopback port of its own. */
export class TestPublisher {
  private readonly filesByPath = new Map<string, Uint8Array>();
  private readonly documentIds: string[] = [];
  private readonly server = http.createServer(({ url = '' }, response) => {
    const bytes = this.filesByPath.get(url);
    response.writeHead(bytes ? 200 : 404, { 'Access-Control-Allow-Origin': '*' }).end(bytes);
  });

  async start(): Promise<void> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
  }

  /** Also deletes the published documents, because every member's list shows them. */
  async stop(): Promise<void> {
    await Promise.all(this.documentIds.map((id) => adminFirestore.doc(`documents/${id}`).delete()));
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  getFileUrl(path: string): string {
    return `http://${LOOPBACK_HOST}:${(this.server.address() as AddressInfo).port}${path}`;
  }

  /** Resolves once `indexDocument` has recorded its result. */
  async publishDocument(
    bytes: Uint8Array,
    overrides: DocumentFields = {},
  ): Promise<AssociationDocument> {
    const file = this.hostFile(bytes);
    const document = await insertRecord<Omit<AssociationDocument, 'id'>>('documents', {
      kind: 'rulebook',
      title: `Rules ${Math.random().toString(36).slice(2, 8)}`,
      version: '1',
      publishedAt: '2026-01-15',
      public: false,
      ...file,
      ...overrides,
    });
    this.documentIds.push(document.id);
    await waitForIndexResult(document);
    return document;
  }

  async publishVersion(
    previous: AssociationDocument,
    bytes: Uint8Array,
    overrides: DocumentFields & { version: string },
  ): Promise<AssociationDocument> {
    const changes = { ...this.hostFile(bytes), ...overrides };
    await adminFirestore.doc(`documents/${previous.id}`).update(changes);
    const document = { ...previous, ...changes };
    await waitForIndexResult(document);
    return document;
  }

  private hostFile(bytes: Uint8Array): { fileUrl: string; sizeBytes: number } {
    const path = `/${this.filesByPath.size}.pdf`;
    this.filesByPath.set(path, bytes);
    return { fileUrl: this.getFileUrl(path), sizeBytes: bytes.length };
  }
}

/** Resolves when the `pageText` records of `documentId`, by id, satisfy `isExpected`. */
export function waitForPageText(
  documentId: string,
  isExpected: (records: Record<string, Record<string, unknown>>) => boolean,
): Promise<Record<string, Record<string, unknown>>> {
  return new Promise((resolve, reject) => {
    const unsubscribe = adminFirestore
      .collection(getPageTextPath(documentId))
      .onSnapshot(({ docs }) => {
        const records = Object.fromEntries(docs.map((record) => [record.id, record.data()]));
        if (!isExpected(records)) return;
        unsubscribe();
        resolve(records);
      }, reject);
  });
}

async function waitForIndexResult({ id, version }: AssociationDocument): Promise<void> {
  await waitForPageText(id, ({ [INDEX_STATUS_ID]: status }) => {
    return status?.version === version && status.state !== 'indexing';
  });
}
