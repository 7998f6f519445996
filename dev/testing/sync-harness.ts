import { horseSchema, type Vaccination } from '@/domain/animals';
import { mergeHorseEdit, mergeMemberEdit } from '@/domain/edit-merging';
import type { Edit, SyncNotice } from '@/domain/edits';
import type { HorseProfile } from '@/domain/horse-profile';
import type { Member } from '@/domain/member';
import { getHorsesResource } from '@/services/animals/horses-resource';
import { BackendClient } from '@/services/backend-client';
import { getMemberResource } from '@/services/member-resource';
import { createMemberServices, type MemberServices } from '@/services/member-services';
import { CACHE_SCOPE_NAME, QueryCache } from '@/services/query-cache';
import { ScopedStorage } from '@/services/scoped-storage';
import type { FirebaseClients } from '@/types/adapters';

import { createSignedInClients } from './clients';
import type { TestMember } from './fixtures';
import { createInMemoryStorage } from './in-memory-storage';

const nodeFetch = globalThis.fetch;

/** One member's services on in-memory storage, reaching the emulators over a faulty network. */
export class SyncHarness {
  readonly storage = createInMemoryStorage();
  /** The request body of each commit that changed a record, in the server's order. */
  readonly commits: string[] = [];
  services: MemberServices;
  isOnline = true;
  /** The connection drops after the server has accepted the next write, before its response. */
  losesNextResponse = false;
  /** Runs once, between a transaction's read and its commit. */
  beforeNextCommit: (() => Promise<unknown>) | null = null;

  private constructor(
    private readonly firebase: FirebaseClients,
    private readonly testMember: TestMember,
  ) {
    globalThis.fetch = (input, init) => this.sendRequest(input, init);
    this.services = this.createServices();
  }

  /** Signs in, and caches the member and their horses. */
  static async open(testMember: TestMember): Promise<SyncHarness> {
    const harness = new SyncHarness(await createSignedInClients(testMember.account), testMember);
    await harness.refetchRecords();
    return harness;
  }

  close(): void {
    this.services.close();
    globalThis.fetch = nodeFetch;
  }

  restart(): void {
    this.services.close();
    this.services = this.createServices();
  }

  reconnect(): Promise<void> {
    this.isOnline = true;
    return this.services.editQueue.flushEdits();
  }

  async refetchRecords(): Promise<void> {
    await this.services.cache.refreshData(getMemberResource(this.services));
    await this.services.cache.refreshData(getHorsesResource(this.services));
  }

  async getPendingEdits(): Promise<Edit[]> {
    return (await this.services.editQueue.pendingEdits.getState()).items.map(({ edit }) => edit);
  }

  async getNotices(): Promise<SyncNotice[]> {
    return (await this.services.editQueue.notices.getState()).items;
  }

  /** Returns the member as the screens show it. */
  async getMember(): Promise<Member> {
    const member = await this.services.cache.getCachedData(getMemberResource(this.services));
    if (!member) throw new Error('The cache has no member.');
    return (await this.getPendingEdits()).reduce(mergeMemberEdit, member);
  }

  /** Returns the member's first horse as the screens show it. */
  async getHorse(): Promise<HorseProfile> {
    const horses = await this.services.cache.getCachedData(getHorsesResource(this.services));
    const [horse] = (await this.getPendingEdits()).reduce(mergeHorseEdit, horses ?? []);
    if (!horse) throw new Error('The cache has no horse.');
    return horse;
  }

  async editProfile(changes: Partial<Member>): Promise<void> {
    const before = await this.getMember();
    await this.submitEdit({ kind: 'profile', before, after: { ...before, ...changes } });
  }

  async editHorseNotes(notes: string): Promise<void> {
    const before = horseSchema.parse(await this.getHorse());
    await this.submitEdit({ kind: 'horseNotes', before, after: { ...before, notes } });
  }

  async editVaccination(vaccinationId: string, after: Vaccination | null): Promise<void> {
    const { id, name, vaccinations } = await this.getHorse();
    const before = vaccinations.find((dose) => dose.id === vaccinationId) ?? null;
    await this.submitEdit({
      kind: 'vaccination',
      horse: { id, name },
      vaccinationId,
      before,
      after,
    });
  }

  private async submitEdit(edit: Edit): Promise<void> {
    await this.services.editQueue.enqueueEdit(edit);
    await this.services.editQueue.flushEdits();
  }

  private createServices(): MemberServices {
    const { account, member } = this.testMember;
    const storage = new ScopedStorage(this.storage);
    const scope = {
      account: { uid: account.uid, memberId: member.id },
      storage,
      backend: new BackendClient(this.firebase, account.uid),
      cache: new QueryCache(storage.createScope(CACHE_SCOPE_NAME)),
      refreshLink: () => Promise.resolve(),
    };
    return createMemberServices(scope, { getNow: () => Date.now() });
  }

  private async sendRequest(...[input, init]: Parameters<typeof fetch>): Promise<Response> {
    if (!this.isOnline) throw new TypeError('fetch failed');
    const body = String(init?.body);
    const isWrite = String(input).includes(':commit') && /"(update|delete)":/.test(body);
    if (!isWrite) return nodeFetch(input, init);

    const interference = this.beforeNextCommit;
    this.beforeNextCommit = null;
    await interference?.();
    const response = await nodeFetch(input, init);
    if (response.ok) this.commits.push(body);
    if (!this.losesNextResponse) return response;
    this.losesNextResponse = false;
    this.isOnline = false;
    throw new TypeError('fetch failed');
  }
}
