import { ScriptError } from './run-script';

const TEST_LEVELS = ['unit', 'emulator', 'screens', 'e2e'] as const;
export type TestLevel = (typeof TEST_LEVELS)[number];

/** Returns the levels that `args` names, fastest first, or all of them if it names none. */
export function parseTestLevels(args: string[]): TestLevel[] {
  const unknownArgument = args.find((arg) => !TEST_LEVELS.some((level) => level === arg));
  if (unknownArgument !== undefined) {
    throw new ScriptError(
      `Unknown test level "${unknownArgument}". Expected any of: ${TEST_LEVELS.join(', ')}.`,
    );
  }
  return TEST_LEVELS.filter((level) => args.length === 0 || args.includes(level));
}
