import { createInMemoryStorage, type InMemoryStorage } from '@/dev/testing/in-memory-storage';
import type { Edit, EditOutcome } from '@/domain/edits';
import { EditQueue } from '@/services/edits/edit-queue';
import { RemoteError } from '@/services/remote-error';
import { ScopedStorage, StorageWriteError } from '@/services/scoped-storage';

const NETWORK_ERROR = new RemoteError('unavailable', 'No network.');

const sendEdit = jest.fn<Promise<EditOutcome>, [Edit]>();
let storage: InMemoryStorage;
let queue: EditQueue;

function createEdit(after: string): Edit {
  return { kind: 'rideNotes', rideId: 'ride', startedAt: 0, before: null, after };
}

function openQueue(): EditQueue {
  const clock = { getNow: () => 1_000 };
  return new EditQueue({ storage: new ScopedStorage(storage), clock, sendEdit });
}

function restartQueue(): void {
  queue.close();
  queue = openQueue();
}

async function enqueueEdits(...texts: string[]): Promise<void> {
  await Promise.all(texts.map((text) => queue.enqueueEdit(createEdit(text))));
  await jest.advanceTimersByTimeAsync(0);
}

async function getPendingEdits(): Promise<Edit[]> {
  return (await queue.pendingEdits.getState()).items.map(({ edit }) => edit);
}

beforeEach(() => {
  jest.useFakeTimers();
  sendEdit.mockReset().mockResolvedValue('applied');
  storage = createInMemoryStorage();
  queue = openQueue();
});

afterEach(() => {
  queue.close();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('leaves nothing in storage once an edit is applied', async () => {
  await enqueueEdits('first');

  expect(sendEdit.mock.calls).toEqual([[createEdit('first')]]);
  expect(storage.values.size).toBe(0);
});

it('sends no edit while an earlier one is in flight', async () => {
  sendEdit.mockReturnValue(new Promise(() => undefined));

  await enqueueEdits('first', 'second');

  expect(sendEdit.mock.calls).toEqual([[createEdit('first')]]);
});

it('sends more than nine stored edits in order after a restart', async () => {
  const texts = [...'abcdefghijkl'];
  sendEdit.mockRejectedValue(NETWORK_ERROR);
  await enqueueEdits(...texts);
  sendEdit.mockReset().mockResolvedValue('applied');

  restartQueue();
  await queue.flushEdits();

  expect(sendEdit.mock.calls.flat()).toEqual(texts.map(createEdit));
});

it.each(['unavailable', 'deadline-exceeded', 'unauthenticated', 'aborted'])(
  'keeps an edit that fails with %s',
  async (code) => {
    sendEdit.mockRejectedValue(new RemoteError(code, 'Failed.'));

    await enqueueEdits('first');

    expect(await getPendingEdits()).toEqual([createEdit('first')]);
  },
);

it('retries after 2 s, and then after 4 s', async () => {
  sendEdit.mockRejectedValue(NETWORK_ERROR);
  await enqueueEdits('first');

  await jest.advanceTimersByTimeAsync(5_999);
  expect(sendEdit).toHaveBeenCalledTimes(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(sendEdit).toHaveBeenCalledTimes(3);
});

it('does not retry once it is closed', async () => {
  sendEdit.mockRejectedValue(NETWORK_ERROR);
  await enqueueEdits('first');

  queue.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendEdit).toHaveBeenCalledTimes(1);
});

it('keeps the notice of a conflict across a restart', async () => {
  sendEdit.mockResolvedValue('conflict');
  await enqueueEdits('first');

  restartQueue();

  expect((await queue.notices.getState()).items).toEqual([
    { id: '0000000001', createdAt: 1_000, edit: createEdit('first'), reason: 'conflict' },
  ]);
});

it('drops a refused edit with its reason, and goes on with the next', async () => {
  sendEdit.mockRejectedValueOnce(new RemoteError('permission-denied', 'Denied.'));

  await enqueueEdits('first', 'second');

  expect(await getPendingEdits()).toEqual([]);
  expect((await queue.notices.getState()).items).toMatchObject([
    { edit: createEdit('first'), reason: 'permission-denied' },
  ]);
});

it('does not overwrite a notice with that of a later edit', async () => {
  sendEdit.mockResolvedValue('conflict');

  await enqueueEdits('first');
  await enqueueEdits('second');

  expect((await queue.notices.getState()).items).toHaveLength(2);
});

it('rejects an edit that the full disk cannot store, and does not send it', async () => {
  storage.isFull = true;

  await expect(queue.enqueueEdit(createEdit('first'))).rejects.toThrow(StorageWriteError);
  expect(sendEdit).not.toHaveBeenCalled();
});

it('keeps a conflicting edit until its notice is stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  sendEdit.mockImplementation(async () => {
    storage.isFull = true;
    return 'conflict';
  });

  await enqueueEdits('first');

  expect(await getPendingEdits()).toEqual([createEdit('first')]);
});

it('reports an unreadable edit and never overwrites it', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  storage.values.set('concho/v1/edits/0000000001', '{"id":');
  restartQueue();

  await enqueueEdits('second');

  expect((await queue.pendingEdits.getState()).unreadableIds).toEqual(['0000000001']);
  expect(storage.values.get('concho/v1/edits/0000000001')).toBe('{"id":');
});
