import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkAdapter } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReports(states: Partial<NetInfoState>[]): boolean[] {
  const reports: boolean[] = [];
  createNetworkAdapter().subscribe((isOnline) => reports.push(isOnline));
  const handleState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  states.forEach((state) => handleState?.(state as NetInfoState));
  return reports;
}

it('reports the first state and each change', () => {
  expect(collectReports([{ isConnected: false }, { isConnected: true }])).toEqual([false, true]);
});

it('does not repeat an unchanged state', () => {
  expect(collectReports([{ isConnected: true }, { isConnected: true }])).toEqual([true]);
});

it('treats an unknown state as online', () => {
  expect(collectReports([{ isConnected: null }])).toEqual([true]);
});

it('is online without a successful reachability probe', () => {
  expect(collectReports([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
});

it('disables the reachability probe', () => {
  createNetworkAdapter();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('removes the listener on unsubscribe', () => {
  const removeListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(removeListener);
  createNetworkAdapter().subscribe(jest.fn())();
  expect(removeListener).toHaveBeenCalledTimes(1);
});
