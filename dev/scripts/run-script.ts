import { constants } from 'node:os';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const PARENT_POLL_INTERVAL_MS = 500;

/** An expected failure, whose message is printed without a stack trace. */
export class ScriptError extends Error {}

type Cleanup = () => unknown;

/** Owns the processes, servers and temporary files of one script run. */
export interface ScriptScope {
  /** Cleanups run in reverse order when the script returns, throws or is interrupted. */
  addCleanup(cleanup: Cleanup): void;
  /** Ends the script with `error`, from outside its own control flow. */
  abort(error: unknown): void;
}

function printError(error: unknown): void {
  console.error(error instanceof ScriptError ? `\n${error.message}` : error);
}

function addTerminationListener(listener: (signal: NodeJS.Signals) => void): void {
  // The handlers stay installed, so that a second Ctrl-C cannot skip the cleanups.
  for (const signal of TERMINATION_SIGNALS) process.on(signal, () => listener(signal));
  // npm forwards SIGTERM only to its shell, which can exit without forwarding it.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) listener('SIGTERM');
  }, PARENT_POLL_INTERVAL_MS);
}

/** Runs `main`, then its cleanups, and exits: with 0, with 1 on an error, or with 128 + a signal. */
export async function runScript(main: (scope: ScriptScope) => Promise<void>): Promise<never> {
  const cleanups: Cleanup[] = [];
  let exitCode = await new Promise<number>((resolve, reject) => {
    addTerminationListener((signal) => resolve(128 + constants.signals[signal]));
    process.on('uncaughtException', reject);
    main({ addCleanup: (cleanup) => cleanups.push(cleanup), abort: reject }).then(
      () => resolve(0),
      reject,
    );
  }).catch((error: unknown) => {
    printError(error);
    return 1;
  });

  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      printError(error);
      exitCode ||= 1;
    }
  }
  process.exit(exitCode);
}

/** Keeps a script, and the servers that it started, running until a signal ends it. */
export function waitForTermination(): Promise<never> {
  return new Promise(() => undefined);
}
