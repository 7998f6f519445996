import { useEffect, useState } from 'react';

import { useAdapters } from '@/context/services-context';
import { getLocalDate, MINUTE_MS, type IsoDate } from '@/domain/dates';
import type { Clock } from '@/types/adapters';

import { useForegroundEffect } from './use-foreground-effect';

interface NowOptions {
  intervalMs?: number;
  /** Instants, such as a deadline, that cause an update as soon as they have passed. */
  boundariesMs?: readonly number[];
  clock?: Clock;
}

/** Returns the current time, and renders again every `intervalMs` and on foreground. */
export function useNow(options: NowOptions = {}): number {
  const adapters = useAdapters();
  const { intervalMs = MINUTE_MS, boundariesMs = [], clock = adapters.clock } = options;
  const [nowMs, setNowMs] = useState(() => clock.getNow());
  const nextBoundaryMs = Math.min(...boundariesMs.filter((boundaryMs) => boundaryMs >= nowMs));

  useEffect(() => {
    const updateNow = (): void => {
      setNowMs(clock.getNow());
      timer = setTimeout(updateNow, getDelayMs());
    };
    const getDelayMs = (): number => Math.min(intervalMs, nextBoundaryMs + 1 - clock.getNow());
    let timer = setTimeout(updateNow, getDelayMs());
    return () => clearTimeout(timer);
  }, [clock, intervalMs, nextBoundaryMs]);
  useForegroundEffect(() => setNowMs(clock.getNow()));

  return nowMs;
}

export function useToday(): IsoDate {
  return getLocalDate(useNow());
}
