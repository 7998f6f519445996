import type { IsoDate } from './dates';
import type { HorseProfile } from './horse-profile';
import { getInfluenzaStatus, type InfluenzaStatus } from './vaccination-status';

export interface NeededDose {
  horse: HorseProfile;
  status: InfluenzaStatus;
}

/** Due doses come first, soonest first, because they can still be given in time. */
export function getNeededDoses(horses: readonly HorseProfile[], today: IsoDate): NeededDose[] {
  const doses = horses.map((horse) => ({
    horse,
    status: getInfluenzaStatus(horse.vaccinations, today),
  }));
  const selectDoses = (kind: InfluenzaStatus['kind']): NeededDose[] =>
    doses
      .filter(({ status }) => status.kind === kind)
      .sort((left, right) => getDaysFromExpiry(left.status) - getDaysFromExpiry(right.status));
  return [...selectDoses('due'), ...selectDoses('overdue'), ...selectDoses('missing')];
}

function getDaysFromExpiry(status: InfluenzaStatus): number {
  return status.kind === 'missing' ? 0 : Math.abs(status.remainingDays);
}
