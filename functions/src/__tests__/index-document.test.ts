import { PDFDocument, PDFHexString } from 'pdf-lib';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTextPdf, TestPublisher, waitForPageText } from '@/dev/testing/documents';
import type { AssociationDocument } from '@/domain/documents/document';

const publisher = new TestPublisher();
beforeAll(() => publisher.start());
afterAll(() => publisher.stop());

async function readPageText({ id }: AssociationDocument): Promise<{
  status: unknown;
  chunkTexts: unknown[];
}> {
  const { status, ...chunks } = await waitForPageText(id, () => true);
  return { status, chunkTexts: Object.values(chunks).map(({ text }) => text) };
}

async function createPasswordProtectedPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(await createTextPdf(['Secret']));
  const hash = PDFHexString.of('ab'.repeat(32));
  const encryption = { Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash };
  pdf.context.trailerInfo.Encrypt = pdf.context.obj(encryption);
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
  return pdf.save({ useObjectStreams: false });
}

it('stores the text of each page under the version', async () => {
  const pdf = await createTextPdf(['Zügel', '', 'Kündi-\ngung']);

  const document = await publisher.publishDocument(pdf, { version: '2027' });

  expect(await readPageText(document)).toMatchObject({
    status: { version: '2027', state: 'ready', pageCount: 3, sizeBytes: pdf.length },
    chunkTexts: ['Zügel\f\fKündigung\f'],
  });
});

it('accepts a version that is not a valid document id', async () => {
  const version = `__2027/01__ ${'ü'.repeat(2_000)}`;

  const document = await publisher.publishDocument(await createTextPdf(['Trail']), { version });

  expect((await readPageText(document)).status).toMatchObject({ version, state: 'ready' });
});

it('replaces the text of the previous version', async () => {
  const document = await publisher.publishDocument(await createTextPdf(['Old']));

  await publisher.publishVersion(document, await createTextPdf(['New']), { version: '2' });

  expect((await readPageText(document)).chunkTexts).toEqual(['New\f']);
});

it('keeps the text of the last of two overlapping versions', async () => {
  const document = await publisher.publishDocument(await createTextPdf(['First']));
  await adminFirestore.doc(`documents/${document.id}`).update({ version: '2' });

  await publisher.publishVersion(document, await createTextPdf(['Third']), { version: '3' });

  const records = await waitForPageText(document.id, (all) => Object.keys(all).length === 2);
  expect(Object.values(records)).toMatchObject([{ text: 'Third\f' }, { version: '3' }]);
});

it('deletes the text with its document', async () => {
  const { id } = await publisher.publishDocument(await createTextPdf(['Trail']));

  await adminFirestore.doc(`documents/${id}`).delete();

  expect(await waitForPageText(id, ({ status }) => status === undefined)).toEqual({});
});

it('records a failure without writing to the document that triggers it', async () => {
  const { id } = await publisher.publishDocument(Buffer.from('%PDF-1.7 corrupt'));

  const { createTime, updateTime } = await adminFirestore.doc(`documents/${id}`).get();

  expect(updateTime).toEqual(createTime);
});

it.each([
  ['invalid-pdf', async () => Buffer.from('<html>Not found</html>')],
  ['encrypted', createPasswordProtectedPdf],
  ['too-many-pages', () => createTextPdf(Array<string>(2_001).fill(''))],
  ['too-large', async () => Buffer.alloc(100_000_001)],
])('records the failure %s', async (failure, createFile) => {
  const document = await publisher.publishDocument(await createFile());

  expect((await readPageText(document)).status).toMatchObject({ state: 'failed', failure });
});

it('records the HTTP status of a missing file', async () => {
  const fileUrl = publisher.getFileUrl('/missing.pdf');

  const document = await publisher.publishDocument(new Uint8Array(), { fileUrl });

  expect((await readPageText(document)).status).toMatchObject({
    failure: 'download-failed',
    message: 'fileUrl answered with HTTP 404.',
  });
});

it('records a fileUrl that is not a URL', async () => {
  const document = await publisher.publishDocument(new Uint8Array(), { fileUrl: 'rulebook.pdf' });

  expect((await readPageText(document)).status).toMatchObject({ failure: 'invalid-record' });
});
