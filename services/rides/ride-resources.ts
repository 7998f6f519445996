import {
  collection,
  getAggregate,
  limit,
  orderBy,
  query,
  sum,
  Timestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { addMonths, type IsoMonth } from '@/domain/dates';
import { getBonusYearStart } from '@/domain/rides/bonus-year';
import { getBonusMonthStart } from '@/domain/rides/history';
import { rideSchema, type Ride } from '@/domain/rides/ride';
import type { AccountScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

const rideListSchema = z.array(rideSchema);

function selectPeriod(memberId: string, startMs: number, endMs: number): QueryConstraint[] {
  return [
    where('memberId', '==', memberId),
    where('startedAt', '>=', Timestamp.fromMillis(startMs)),
    where('startedAt', '<', Timestamp.fromMillis(endMs)),
  ];
}

/** A month, because a year of rides with long notes would exceed the size of one stored value. */
export function getMonthRidesResource(scope: AccountScope, month: IsoMonth): Resource<Ride[]> {
  return {
    key: ['rides', 'month', month],
    schema: rideListSchema,
    fetchData: () => {
      const startMs = getBonusMonthStart(month);
      const endMs = getBonusMonthStart(addMonths(month, 1));
      const period = selectPeriod(scope.account.memberId, startMs, endMs);
      return scope.backend.getRecords('rides', rideSchema, ...period);
    },
  };
}

/** The server sums the moving time, so its cost on the phone does not grow with the rides. */
export function getMovingSecondsResource(scope: AccountScope, year: number): Resource<number> {
  return {
    key: ['rides', 'movingSeconds', String(year)],
    schema: z.number(),
    fetchData: () =>
      scope.backend.runRequest(async (firestore) => {
        const { memberId } = scope.account;
        const period = selectPeriod(memberId, getBonusYearStart(year), getBonusYearStart(year + 1));
        const rides = query(collection(firestore, 'rides'), ...period);
        return (await getAggregate(rides, { seconds: sum('movingSeconds') })).data().seconds;
      }),
  };
}

/** The start of the member's first synced ride; `null` if there is none. */
export function getFirstRideStartResource(scope: AccountScope): Resource<number | null> {
  return {
    key: ['rides', 'firstStart'],
    schema: z.number().nullable(),
    fetchData: async () => {
      const [firstRide] = await scope.backend.getRecords(
        'rides',
        rideSchema,
        where('memberId', '==', scope.account.memberId),
        orderBy('startedAt'),
        limit(1),
      );
      return firstRide?.startedAt ?? null;
    },
  };
}
