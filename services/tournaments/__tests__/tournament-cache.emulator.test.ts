import {
  createEntryScenario,
  insertTrailEntry,
  type EntryScenario,
} from '@/dev/testing/entry-scenario';
import {
  createTestMember,
  createTestTournament,
  type TestTournament,
} from '@/dev/testing/fixtures';
import { SyncHarness } from '@/dev/testing/sync-harness';
import { getLocalDate } from '@/domain/dates';
import { getRecentEntriesResource } from '@/services/entries/entry-resources';
import { RemoteError } from '@/services/remote-error';
import { getMonthResource, getUpcomingResources } from '@/services/tournaments/calendar-resources';
import { restoreListedTournament } from '@/services/tournaments/listed-tournament';
import { prefetchTournamentData } from '@/services/tournaments/prefetch';
import {
  getClassListResource,
  getTournamentResource,
} from '@/services/tournaments/tournament-resources';

const today = getLocalDate(Date.now());
const PAST_DATES = { startDate: '2019-05-31', endDate: '2019-06-02' };

describe('calendar periods', () => {
  it.each([
    ['2019-04', false],
    ['2019-05', true],
    ['2019-06', true],
    ['2019-07', false],
  ])('a tournament from 31 May to 2 June is in %s: %s', async (month, isListed) => {
    const { tournament } = await createTestTournament(PAST_DATES);
    const { services } = await SyncHarness.open(await createTestMember());

    const tournaments = await getMonthResource(services, month).fetchData();

    expect(tournaments.some(({ id }) => id === tournament.id)).toBe(isListed);
  });

  it('has a last period for everything more than a year ahead', async () => {
    const { tournament } = await createTestTournament(PAST_DATES);
    const { services } = await SyncHarness.open(await createTestMember());

    const lastPeriod = getUpcomingResources(services, '2017-01').pop();

    expect(await lastPeriod?.fetchData()).toContainEqual(tournament);
  });
});

describe('recent entries', () => {
  it('leaves out a tournament that ended long ago, and does not read it again', async () => {
    const scenario = await createEntryScenario({ tournament: PAST_DATES });
    await insertTrailEntry(scenario);
    const { services } = await SyncHarness.open(scenario);
    const resource = getRecentEntriesResource(services, today);
    await services.cache.refreshData(resource);
    const getRecordsByIds = jest.spyOn(services.backend, 'getRecordsByIds');

    expect((await resource.fetchData()).entries).toEqual([]);
    expect(getRecordsByIds).toHaveBeenCalledWith('tournaments', expect.anything(), []);
  });
});

describe('after one prefetch and a restart', () => {
  let harness: SyncHarness;
  let open: TestTournament;
  let entered: EntryScenario;

  beforeAll(async () => {
    open = await createTestTournament();
    entered = await createEntryScenario({ tournament: PAST_DATES });
    await insertTrailEntry(entered);
    harness = await SyncHarness.open(entered);
    await prefetchTournamentData(harness.services, Date.now());
  });

  beforeEach(() => harness.restart());

  it.each([
    ['an upcoming tournament', () => open.tournament],
    ['an entered past tournament', () => entered.tournament],
  ])('%s that was never opened is in the cache', async (_name, getTournament) => {
    const { services } = harness;
    const tournament = getTournament();

    await restoreListedTournament(services, tournament.id, today);

    const resource = getTournamentResource(services, tournament.id);
    expect(await services.cache.getCachedData(resource)).toEqual(tournament);
  });

  it('the classes of an open tournament are in the cache', async () => {
    const { services } = harness;

    const resource = getClassListResource(services, open.tournament.id);

    expect((await services.cache.getCachedData(resource))?.classes).toHaveLength(2);
  });

  it('a second prefetch makes no request', async () => {
    const { services } = harness;
    const runRequest = jest.spyOn(services.backend, 'runRequest');

    await prefetchTournamentData(services, Date.now());

    expect(runRequest).not.toHaveBeenCalled();
  });
});

describe('prefetch without a network', () => {
  it('resolves after its first failed request', async () => {
    const { services } = await SyncHarness.open(await createTestMember());
    const runRequest = jest
      .spyOn(services.backend, 'runRequest')
      .mockRejectedValue(new RemoteError('unavailable', 'No network.'));

    await prefetchTournamentData(services, Date.now());

    expect(runRequest).toHaveBeenCalledTimes(1);
  });
});
