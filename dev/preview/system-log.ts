import { createStore } from 'zustand/vanilla';

const MAX_LINE_COUNT = 4;

/** What a phone would hand to its system UI, newest first. The controls show it. */
export const systemLog = createStore<string[]>(() => []);

export function logSystemAction(line: string): void {
  systemLog.setState((lines) => [line, ...lines].slice(0, MAX_LINE_COUNT), true);
}
