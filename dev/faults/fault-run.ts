import { deleteApp } from 'firebase/app';

import type { Random } from '@/dev/rides/random';
import type { TestAccount } from '@/dev/testing/fixtures';
import { SECOND_MS } from '@/domain/dates';

import type { Activity } from './activities/activity';
import { AppProcess } from './app-process';
import { FaultInjector, pickRandom } from './fault-injector';
import { SimulatedPhone } from './simulated-phone';

const MAX_ACTION_COUNT = 200;
const ACTION_INTERVAL_MS = 10 * SECOND_MS;
/** Offline actions let several edits queue up. */
const OFFLINE_PROBABILITY = 0.3;
/** The emulator locks whole collections, so parallel runs can abort each other's transactions. */
const FINAL_SYNC_ATTEMPT_COUNT = 3;

/** One member on one phone, who performs random actions until every fault has struck. */
export class FaultRun {
  readonly injector: FaultInjector;
  private readonly phone: SimulatedPhone;
  private app: AppProcess;

  constructor(
    private readonly random: Random,
    private readonly activities: readonly Activity[],
  ) {
    this.injector = new FaultInjector(random);
    this.phone = new SimulatedPhone(this.injector);
    this.app = new AppProcess(this.phone);
  }

  async signIn(account: TestAccount): Promise<void> {
    await this.app.run(() => this.app.services.session.signIn(account));
    await this.runActivities((activity, app) => activity.prepare?.(app));
    await this.relaunchApp();
  }

  /** Checks what the app shows after each action, and after each relaunch. */
  async performActionsWithFaults(): Promise<void> {
    this.injector.scheduleFaults();
    for (let actionCount = 0; this.injector.hasRemainingFaults(); actionCount += 1) {
      expect(actionCount).toBeLessThan(MAX_ACTION_COUNT);
      await this.performRandomAction();
      while (this.app.isKilled) await this.relaunchApp();
    }
  }

  /** Relaunches, syncs, and checks the server and the phone. */
  async verifyAfterSync(): Promise<void> {
    this.phone.isOnline = true;
    await this.relaunchApp();
    for (let attemptCount = 0; attemptCount < FINAL_SYNC_ATTEMPT_COUNT; attemptCount += 1) {
      await this.runActivities((activity, app) => activity.finish?.(app));
      await this.syncAndVerifyPhone();
    }
    await this.phone.deliverDelayedRequests();
    await this.runActivities((activity, app) => activity.verifyServer?.(app));

    const { pendingEdits, notices } = this.app.member.editQueue;
    expect((await pendingEdits.getState()).items).toEqual([]);
    expect((await notices.getState()).items).toEqual([]);
  }

  async close(): Promise<void> {
    this.app.kill();
    await deleteApp(this.phone.firebase.auth.app);
  }

  private async performRandomAction(): Promise<void> {
    const { phone, random, app } = this;
    phone.nowMs += ACTION_INTERVAL_MS;
    phone.isOnline = random.getUniform(0, 1) >= OFFLINE_PROBABILITY;
    const action = pickRandom(random, await pickRandom(random, this.activities).listActions(app));
    this.injector.log.push(phone.isOnline ? action.name : `${action.name}, offline`);
    await app.run(action.perform);
    await this.syncAndVerifyPhone();
  }

  private async relaunchApp(): Promise<void> {
    this.app.kill();
    this.injector.log.push('launch');
    this.app = new AppProcess(this.phone);
    // The stored session loads in the background.
    await this.phone.waitUntilIdle();
    await this.runActivities((activity, app) => activity.restore?.(app));
    await this.syncAndVerifyPhone();
  }

  private async syncAndVerifyPhone(): Promise<void> {
    await this.app.run(() => this.app.member.editQueue.flushEdits());
    await this.runActivities((activity, app) => activity.verifyPhone(app));
  }

  private async runActivities(
    step: (activity: Activity, app: AppProcess) => Promise<unknown> | undefined,
  ): Promise<void> {
    const { app } = this;
    for (const activity of this.activities) await app.run(async () => step(activity, app));
  }
}
