import { where } from 'firebase/firestore/lite';
import pLimit from 'p-limit';
import { z } from 'zod';

import { horseSchema, vaccinationSchema, type Horse } from '@/domain/animals';
import { horseMedalSchema } from '@/domain/awards';
import { horseProfileSchema, type HorseProfile } from '@/domain/horse-profile';
import { sortByName, sortNewestFirst } from '@/domain/sorting';
import type { BackendClient } from '@/services/backend-client';
import type { AccountScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';
import { RemoteError } from '@/services/remote-error';
import { logWarning } from '@/utils/logger';

const MAX_CONCURRENT_HORSES = 5;

const horseListSchema = z.array(horseProfileSchema);

async function fetchHorseProfile(backend: BackendClient, horse: Horse): Promise<HorseProfile> {
  const [vaccinations, medals] = await Promise.all([
    backend.getRecords(`horses/${horse.id}/vaccinations`, vaccinationSchema),
    backend.getRecords(`horses/${horse.id}/medals`, horseMedalSchema),
  ]);
  return {
    ...horse,
    vaccinations: sortNewestFirst(vaccinations, ({ date }) => date),
    medals: sortNewestFirst(medals, ({ awardedOn }) => awardedOn),
  };
}

async function fetchHorses({ account, backend }: AccountScope): Promise<HorseProfile[]> {
  const { memberId } = account;
  const [ownedHorses, riddenHorses] = await Promise.all([
    backend.getRecords('horses', horseSchema, where('ownerMemberId', '==', memberId)),
    backend.getRecords('horses', horseSchema, where('riderMemberIds', 'array-contains', memberId)),
  ]);
  const horses = [
    ...sortByName(ownedHorses),
    ...sortByName(riddenHorses.filter(({ ownerMemberId }) => ownerMemberId !== memberId)),
  ];
  const limit = pLimit(MAX_CONCURRENT_HORSES);
  return Promise.all(horses.map((horse) => limit(() => fetchHorseProfile(backend, horse))));
}

/**
 * The member's own horses, then those that they ride. One cache entry holds them with their
 * vaccinations and medals, so a launch reads one value and every listed horse opens offline.
 */
export function getHorsesResource(scope: AccountScope): Resource<HorseProfile[]> {
  return { key: ['horses'], schema: horseListSchema, fetchData: () => fetchHorses(scope) };
}

/** Refetches one cached horse. Never rejects; after a failure the cached copy stays. */
export async function refreshHorse(scope: AccountScope, horseId: string): Promise<void> {
  const { backend, cache } = scope;
  const resource = getHorsesResource(scope);
  const cachedHorse = (await cache.getCachedData(resource))?.find(({ id }) => id === horseId);
  try {
    const horse = await backend.getRecord(`horses/${horseId}`, horseSchema);
    if (!horse) return;
    const fetchedHorse = await fetchHorseProfile(backend, horse);
    // If an edit has replaced `cachedHorse` meanwhile, the fetched copy may be the older one.
    await cache.updateData(resource, (horses) =>
      horses.map((current) => (current === cachedHorse ? fetchedHorse : current)),
    );
  } catch (error) {
    if (!(error instanceof RemoteError)) logWarning(`Could not refresh horse ${horseId}.`, error);
  }
}
