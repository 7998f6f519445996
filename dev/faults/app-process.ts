import { AsyncLocalStorage } from 'node:async_hooks';
import { once } from 'node:events';

import { PORTS } from '@/dev/emulators';
import { createFakeLocationAdapter } from '@/dev/testing/fake-location-adapter';
import { createAppServices, type AppServices } from '@/services/app-services';
import type { MemberServices } from '@/services/member-services';

import type { Fault } from './fault-injector';
import { createProcessAdapters } from './process-adapters';
import type { SimulatedPhone } from './simulated-phone';

const WRITE_FAULTS: Fault[] = ['killBeforeWrite', 'killAfterwards'];
const REQUEST_FAULTS: Fault[] = ['dropResponse', 'killAfterwards'];
const CALLABLE_FAULTS: Fault[] = [...REQUEST_FAULTS, 'delayRequest'];

// The Firebase SDKs use the global `fetch`, and several phones run at the same time.
const nodeFetch = globalThis.fetch;
const processFetch = new AsyncLocalStorage<typeof fetch>();
globalThis.fetch = (...request) => (processFetch.getStore() ?? nodeFetch)(...request);

async function fetchCompleteResponse(...request: Parameters<typeof fetch>): Promise<Response> {
  const response = await nodeFetch(...request);
  return new Response(await response.arrayBuffer(), response);
}

/** One launch of the app's real services. After a kill, none of its writes and requests settles. */
export class AppProcess {
  readonly location = createFakeLocationAdapter();
  readonly services: AppServices;
  private readonly lifetime = new AbortController();
  private readonly exit = once(this.lifetime.signal, 'abort');

  constructor(readonly phone: SimulatedPhone) {
    const adapters = createProcessAdapters(phone, this.location, (operation, write) =>
      this.runWrite(operation, write),
    );
    this.services = this.runInContext(() => createAppServices(adapters));
  }

  get isKilled(): boolean {
    return this.lifetime.signal.aborted;
  }

  get member(): MemberServices {
    const member = this.services.memberServices.getState();
    if (!member) throw new Error('No member is signed in.');
    return member;
  }

  /** Resolves when `task` and its background requests have ended, or the process is killed. */
  async run(task: () => Promise<unknown>): Promise<void> {
    if (!this.isKilled) await Promise.race([this.runInContext(task), this.exit]);
    await this.phone.waitUntilIdle();
  }

  kill(): void {
    this.lifetime.abort();
    // Only stops the retry timer: a killed process cannot write.
    this.services.memberServices.getState()?.editQueue.close();
  }

  private runInContext<Result>(task: () => Result): Result {
    return processFetch.run((...request) => this.runRequest(...request), task);
  }

  private async hangIfKilled(): Promise<void> {
    if (this.isKilled) await new Promise(() => undefined);
  }

  private async runWrite(operation: string, write: () => unknown): Promise<void> {
    if (this.isKilled) return this.hangIfKilled();
    const fault = this.phone.injector.takeFault(operation, WRITE_FAULTS);
    if (fault !== 'killBeforeWrite') write();
    if (fault) this.kill();
    await this.hangIfKilled();
  }

  private async runRequest(...request: Parameters<typeof fetch>): Promise<Response> {
    const response = await this.phone.requestQueue(() => this.sendRequest(...request));
    await this.hangIfKilled();
    if (!response) throw new TypeError('fetch failed');
    return response;
  }

  /** Returns `null` if no response reaches the app. */
  private async sendRequest(...request: Parameters<typeof fetch>): Promise<Response | null> {
    const { injector, isOnline, delayedRequests } = this.phone;
    if (this.isKilled || !isOnline) return null;
    const { port, pathname } = new URL(String(request[0]));
    const faults = Number(port) === PORTS.functions ? CALLABLE_FAULTS : REQUEST_FAULTS;
    const fault = injector.takeFault(`request ${pathname}`, faults);
    if (fault === 'delayRequest') {
      delayedRequests.push(() => fetchCompleteResponse(...request));
      return null;
    }
    const response = await fetchCompleteResponse(...request);
    if (fault === 'killAfterwards') this.kill();
    return fault ? null : response;
  }
}
