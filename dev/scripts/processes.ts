import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { ScriptError, type ScriptScope } from './run-script';

const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 90_000;
const LOG_TAIL_LINE_COUNT = 30;

export interface Command {
  /** Names the command in error messages. */
  name: string;
  executable: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** A file in the repository's root that takes the output. Without it, the terminal does. */
  logFileName?: string;
  /** Stops the process by closing its stdin, and keeps the terminal's signals away from it. */
  stopsOnEndOfInput?: boolean;
}

export function readLog(logFileName: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, logFileName), 'utf8');
}

function createExitError({ name, logFileName }: Command, exitCode: number): ScriptError {
  const summary = `${name} exited with code ${exitCode}.`;
  if (!logFileName) return new ScriptError(summary);
  const tail = readLog(logFileName).trimEnd().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
  return new ScriptError(`${summary} The end of ${logFileName}:\n\n${tail}`);
}

function spawnCommand(command: Command): ChildProcess {
  const { logFileName, stopsOnEndOfInput = false } = command;
  const output = logFileName ? openSync(path.join(ROOT_DIRECTORY, logFileName), 'w') : 'inherit';
  const defaultInput = logFileName ? 'ignore' : 'inherit';
  const child = spawn(command.executable, command.args, {
    cwd: command.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...command.env },
    stdio: [stopsOnEndOfInput ? 'pipe' : defaultInput, output, output],
    detached: stopsOnEndOfInput,
  });
  if (output !== 'inherit') closeSync(output);
  return child;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const isRunning = child.pid !== undefined && child.exitCode === null && child.signalCode === null;
  if (!isRunning) return;
  if (child.stdin) child.stdin.end();
  else child.kill('SIGINT');
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/**
 * Starts `command` and resolves with its exit code. If `scope` ends first, the process is stopped
 * and the promise never settles, so that an interrupted script starts nothing further.
 */
export function runProcess(scope: ScriptScope, command: Command): Promise<number> {
  return new Promise((resolve, reject) => {
    const child = spawnCommand(command);
    const handleExit = (exitCode: number | null): void => resolve(exitCode ?? 1);
    child.once('error', reject).once('exit', handleExit);
    scope.addCleanup(() => stopProcess(child.off('exit', handleExit)));
  });
}

/** Runs `command` to its end, and throws unless it succeeds. */
export async function runCommand(scope: ScriptScope, command: Command): Promise<void> {
  const exitCode = await runProcess(scope, command);
  if (exitCode !== 0) throw createExitError(command, exitCode);
}

/** Starts a server process and waits until `isReady`. Its exit aborts the script. */
export async function startService(
  scope: ScriptScope,
  command: Command,
  isReady: () => boolean | Promise<boolean>,
): Promise<void> {
  runProcess(scope, command).then(
    (exitCode) => scope.abort(createExitError(command, exitCode)),
    scope.abort,
  );
  const polling = new AbortController();
  scope.addCleanup(() => polling.abort());
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady())) {
    if (Date.now() > deadlineMs) {
      throw new ScriptError(`${command.name} was not ready after ${START_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS, undefined, { signal: polling.signal });
  }
}
