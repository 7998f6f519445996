import { createPdfContent, createRulebook } from '@/dev/testing/document-library';
import { createTestMember, type TestMember } from '@/dev/testing/fixtures';
import type { HeadlessApp } from '@/dev/testing/headless-app';
import { getMemberResource } from '@/services/member-resource';

const REMINDER = { id: 'draft/a/deadline', title: '', body: '', path: '/', triggerAtMs: 9e12 };

export const ALL_DATA = { cache: true, document: true, reminder: true, unsynced: true };
export const UNSYNCED_DATA = { cache: false, document: false, reminder: false, unsynced: true };

/** Signs a new member in, and leaves each kind of data on the phone. */
export async function signInWithData(app: HeadlessApp): Promise<TestMember> {
  const testMember = await createTestMember();
  const { session, recorder, documents, reminders } = app.services;
  await session.signIn(testMember.account);
  const services = app.getMemberServices();
  await services.cache.getFreshData(getMemberResource(services));
  await recorder.start(null, { title: '', body: '' });
  await reminders.requestPermission('');
  await reminders.applyPlan(services.account, {
    notifications: [REMINDER],
    unloadedIdPrefixes: [],
    channelName: '',
  });
  app.files.fetchFile = async () => new Response(createPdfContent('1'));
  await documents.downloadDocument(createRulebook('1', { public: false }), {
    account: services.account,
    backend: { getRecord: async () => null },
  });
  return testMember;
}

export async function getPhoneData(app: HeadlessApp): Promise<typeof ALL_DATA> {
  // Waits for the cancellations that a change of account has queued.
  await app.services.reminders.reconcile();
  const keys = [...app.storage.values.keys()];
  return {
    cache: keys.some((key) => key.endsWith('/cache/member')),
    document: (await app.files.listFileNames()).length > 0,
    reminder: (await app.notifications.getScheduled()).length > 0,
    unsynced: keys.some((key) => key.includes('/recordings/')),
  };
}
