import type { Random } from '@/dev/rides/random';

/** The most writes and requests that pass between two faults. */
const MAX_OPERATION_GAP = 32;
const MAX_FAULT_COUNT = 3;

export type Fault =
  /** The process dies, and the write does not happen. */
  | 'killBeforeWrite'
  /** The process dies after the write or the request has taken effect. */
  | 'killAfterwards'
  /** The server handles the request, and the app gets a network error. */
  | 'dropResponse'
  /** The app gets a network error, and the server gets the request after everything else. */
  | 'delayRequest';

export function pickRandom<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random.getUniform(0, items.length))];
  if (item === undefined) throw new Error('pickRandom needs at least one item.');
  return item;
}

/** Decides which writes and requests fail. It injects nothing before `scheduleFaults`. */
export class FaultInjector {
  /** The actions, writes, requests and faults so far, for the report of a failed run. */
  readonly log: string[] = [];
  /** For each remaining fault, the number of operations that pass before it. */
  private operationGaps: number[] = [];

  constructor(private readonly random: Random) {}

  scheduleFaults(): void {
    const faultCount = 1 + Math.floor(this.random.getUniform(0, MAX_FAULT_COUNT));
    this.operationGaps = Array.from({ length: faultCount }, () =>
      Math.floor(this.random.getUniform(0, MAX_OPERATION_GAP)),
    );
  }

  hasRemainingFaults(): boolean {
    return this.operationGaps.length > 0;
  }

  /** Returns one of `possibleFaults` if it is the turn of `operation` to fail. */
  takeFault(operation: string, possibleFaults: readonly Fault[]): Fault | null {
    const gap = this.operationGaps.shift();
    if (gap !== undefined && gap > 0) this.operationGaps.unshift(gap - 1);
    const fault = gap === 0 ? pickRandom(this.random, possibleFaults) : null;
    this.log.push(fault ? `  ${operation}  <-- ${fault}` : `  ${operation}`);
    return fault;
  }
}
