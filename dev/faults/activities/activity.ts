import { isDeepStrictEqual } from 'node:util';

import type { AppProcess } from '@/dev/faults/app-process';

export interface Action {
  name: string;
  perform(): Promise<unknown>;
}

/** One feature as the member uses it, with a model of what the app has confirmed. */
export interface Activity {
  /** Loads what the feature's screens need, before the first fault. */
  prepare?(app: AppProcess): Promise<unknown>;
  /** Does what the feature's screens do at launch. */
  restore?(app: AppProcess): Promise<unknown>;
  listActions(app: AppProcess): Promise<Action[]>;
  /** Compares what the app shows, without a request, with the model. */
  verifyPhone(app: AppProcess): Promise<void>;
  /** Completes what the member has left open, after the last fault. */
  finish?(app: AppProcess): Promise<unknown>;
  /** Compares the server's records with the model, after the last sync. */
  verifyServer?(app: AppProcess): Promise<void>;
}

/** What the app has confirmed. A change that a kill interrupts must be complete or absent. */
export class ExpectedState<State> {
  private unconfirmed: State[] = [];

  constructor(public confirmed: State) {}

  /** `next` counts as confirmed once `change` has resolved. */
  async applyChange(next: State, change: () => Promise<unknown>): Promise<void> {
    this.unconfirmed = [next];
    await change();
    this.confirmState(next);
  }

  /** Once the member has seen an unconfirmed change, it must not disappear either. */
  verifyState(actual: State): void {
    expect(actual).toEqual(
      this.unconfirmed.find((state) => isDeepStrictEqual(state, actual)) ?? this.confirmed,
    );
    this.confirmState(actual);
  }

  confirmState(state: State): void {
    this.confirmed = state;
    this.unconfirmed = [];
  }
}
