import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTextPdf, TestPublisher } from '@/dev/testing/documents';
import { createTestMember, type TestAccount } from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';
import type { AssociationDocument } from '@/domain/documents/document';

const PAGE_TEXTS = ['Contents', 'Die Zügel hängen durch.', 'Saddles', 'Ein Zügel reißt.'];

const publisher = new TestPublisher();
let account: TestAccount;
let pdf: Uint8Array;
let publicRules: AssociationDocument;
let memberRules: AssociationDocument;

beforeAll(async () => {
  await publisher.start();
  pdf = await createTextPdf(PAGE_TEXTS);
  ({ account } = await createTestMember());
  // The date sorts these above other tests' documents, among the rows that the list mounts.
  const publishedAt = '2999-01-01';
  publicRules = await publisher.publishDocument(pdf, { publishedAt, public: true });
  memberRules = await publisher.publishDocument(pdf, { publishedAt });
});
afterAll(() => publisher.stop());
afterEach(() => jest.restoreAllMocks());

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function expectCardText({ id }: AssociationDocument, text: string | RegExp): Promise<void> {
  const card = await screen.findByTestId(`document-${id}`);
  expect(await within(card).findByText(text)).toBeVisible();
}

async function downloadDocument(document: AssociationDocument): Promise<void> {
  await pressButton(`Download ${document.title}`);
  await expectCardText(document, 'Available offline');
}

async function openViewer({ id }: AssociationDocument): Promise<RenderedApp> {
  const app = await renderApp({ path: `/document/${id}`, account });
  await screen.findByText('Page 1 of 24');
  return app;
}

async function searchDocument(query: string): Promise<void> {
  await pressButton('Search this document');
  fireEvent.changeText(await screen.findByPlaceholderText('Search this document'), query);
}

async function goToPage(pageNumber: string): Promise<void> {
  await pressButton(/Go to page/);
  fireEvent.changeText(screen.getByLabelText('Page number'), pageNumber);
  await pressButton('Go');
}

describe('the list', () => {
  it('shows a visitor only the public documents', async () => {
    await renderApp();

    await pressButton('Read the public documents');

    expect(await screen.findByText(publicRules.title)).toBeVisible();
    expect(screen.queryByText(memberRules.title)).toBeNull();
  });

  it('shows a visitor the downloads after an offline restart', async () => {
    const { adapters } = await renderApp({ path: '/public-documents' });
    await downloadDocument(publicRules);
    adapters.setOnline(false);

    await renderApp({ path: '/public-documents', adapters });

    await expectCardText(publicRules, 'Available offline');
  });

  it('offers Retry after a captive portal answered the download', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapters } = await renderApp({ path: '/documents', account });
    jest.spyOn(adapters.files, 'fetchFile').mockResolvedValueOnce(new Response('<html></html>'));
    await pressButton(`Download ${memberRules.title}`);
    await expectCardText(memberRules, /isn’t a complete PDF/);

    await pressButton(`Retry ${memberRules.title}`);

    await expectCardText(memberRules, 'Available offline');
  });

  it('cancels a running download', async () => {
    const { adapters } = await renderApp({ path: '/documents', account });
    adapters.files.fetchFile = (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    await pressButton(`Download ${memberRules.title}`);

    await pressButton(`Cancel ${memberRules.title}`);

    await expectCardText(memberRules, 'Not downloaded');
  });

  it('removes a download after a confirmation', async () => {
    await renderApp({ path: '/documents', account });
    await downloadDocument(memberRules);

    await pressButton(`Remove ${memberRules.title}`);
    fireEvent.press(screen.getByLabelText('Remove', { exact: true }));

    await expectCardText(memberRules, 'Not downloaded');
  });

  it('marks the tab when a stored document has an update', async () => {
    const document = await publisher.publishDocument(pdf);
    const { adapters } = await openViewer(document);
    await publisher.publishVersion(document, pdf, { version: '2' });

    await renderApp({ adapters });

    expect(await screen.findByLabelText('Documents, Update available')).toBeVisible();
  });

  it('deletes a members-only download at sign-out', async () => {
    const { adapters, services } = await renderApp({ path: '/documents', account });
    await downloadDocument(memberRules);

    await act(() => services.session.signOut());

    expect(await adapters.files.listFileNames()).toEqual([]);
  });
});

describe('the viewer', () => {
  it('reopens at the last page', async () => {
    const { adapters } = await openViewer(memberRules);
    await goToPage('7');
    await screen.findByText('Page 7 of 24');

    await renderApp({ path: `/document/${memberRules.id}`, adapters });

    expect(await screen.findByText('Page 7 of 24')).toBeVisible();
  });

  it('refuses a page beyond the last', async () => {
    await openViewer(memberRules);

    await goToPage('25');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a page from 1 to 24/);
  });

  it('returns to a bookmarked page', async () => {
    await openViewer(memberRules);
    await pressButton('Bookmark this page');
    await goToPage('7');

    await pressButton('Bookmarks');
    fireEvent.press(await screen.findByRole('link', { name: /Page 1/ }));

    expect(await screen.findByText('Page 1 of 24')).toBeVisible();
  });

  it('shows in the bookmarks sheet that a bookmark could not be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapters } = await openViewer(memberRules);
    await pressButton('Bookmarks');
    adapters.storage.isFull = true;
    const sheet = within(screen.UNSAFE_getByType(Modal));

    fireEvent.press(sheet.getByRole('button', { name: 'Bookmark this page' }));

    expect(await sheet.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
  });

  it('replaces a corrupt file with a new download', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapters } = await openViewer(memberRules);
    const fetchFile = jest.spyOn(adapters.files, 'fetchFile');
    fireEvent(screen.getByTestId('pdf-view'), 'error', new Error('Not a PDF'));

    await pressButton('Download again');

    expect(await screen.findByText('Page 1 of 24')).toBeVisible();
    expect(fetchFile).toHaveBeenCalledTimes(1);
  });

  it('opens the conditions by their kind, as the entry form does', async () => {
    const title = 'General tournament conditions';
    await publisher.publishDocument(pdf, { kind: 'conditions', title });

    await renderApp({ path: '/document/conditions', account });

    expect(await screen.findByRole('heading', { name: title })).toBeVisible();
  });

  it('tells a visitor that a members-only document is not available', async () => {
    await renderApp({ path: `/public-documents/${memberRules.id}` });

    expect(await screen.findByText('Document not available')).toBeVisible();
  });
});

describe('search', () => {
  it('shows the page and the original spelling of each match', async () => {
    await openViewer(memberRules);

    await searchDocument('REISST');

    const result = await screen.findByRole('link', { name: /Page 4/ });
    expect(within(result).getByText('reißt')).toBeVisible();
  });

  it('steps from the tapped result to the next', async () => {
    await openViewer(memberRules);
    await searchDocument('zugel');
    fireEvent.press(await screen.findByRole('link', { name: /Page 2/ }));

    await pressButton('Next result');

    expect(screen.getByText('Page 4 of 24')).toBeVisible();
    expect(screen.getByText('Result 2 of 2')).toBeVisible();
  });

  it('opens a page from the results of all stored documents while offline', async () => {
    const { adapters } = await renderApp({ path: '/documents', account });
    await downloadDocument(publicRules);
    await downloadDocument(memberRules);
    act(() => adapters.setOnline(false));
    await pressButton('Search all documents');
    fireEvent.changeText(await screen.findByPlaceholderText('Search all documents'), 'saddle');
    await screen.findByText('Found on 2 pages');

    fireEvent.press(screen.getByRole('link', { name: new RegExp(memberRules.title) }));

    expect(await screen.findByText('Page 3 of 24')).toBeVisible();
  });

  it('says that a scan cannot be searched', async () => {
    await openViewer(await publisher.publishDocument(await createTextPdf([''])));

    await pressButton('Search this document');

    expect(await screen.findByText(/is a scan with no text/)).toBeVisible();
  });

  it('becomes available when text that was not ready arrives', async () => {
    const document = await publisher.publishDocument(pdf);
    const status = adminFirestore.doc(`documents/${document.id}/pageText/status`);
    await status.update({ state: 'indexing' });
    await openViewer(document);
    await pressButton('Search this document');
    await screen.findByText(/hasn’t arrived yet/);

    await status.update({ state: 'ready' });

    expect(await screen.findByPlaceholderText('Search this document')).toBeVisible();
  });
});
