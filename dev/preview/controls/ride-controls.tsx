import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { isStorageFullSetting } from '@/dev/preview/adapters/browser-storage';
import {
  advanceRide,
  backgroundPermissionSetting,
  deniesPromptsSetting,
  gpsSignalSetting,
  isGpsRunningStore,
  isStandingSetting,
  locationAccessSetting,
  rideRateSetting,
} from '@/dev/preview/adapters/simulated-gps';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/dates';

const PERMISSION_OPTIONS = [
  ['undetermined', 'Not asked yet'],
  ['granted', 'Granted'],
  ['denied', 'Denied'],
] as const;
const ACCESS_OPTIONS = [
  ...PERMISSION_OPTIONS,
  ['approximate', 'Approximate only'],
  ['servicesOff', 'Services off'],
] as const;
const SIGNAL_OPTIONS = [
  ['good', 'Good'],
  ['weak', 'Weak'],
  ['unusable', 'Too weak'],
] as const;
const RATE_OPTIONS = [
  [1, 'Real time'],
  [10, '10×'],
  [60, '60×'],
  [300, '300×'],
] as const;
const RIDE_MINUTES = [1, 10, 20, 60];

/** The first and last fix of a ride lie just inside it, which would cost its last whole minute. */
const RIDE_MARGIN_MS = 4 * SECOND_MS;

/** The app sees this as a return to the foreground, such as from the system settings. */
function reportForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

interface SettingProps<Value> {
  label: string;
  setting: StoreApi<Value>;
}

function SettingSelect<Value>({
  label,
  setting,
  options,
}: SettingProps<Value> & { options: readonly (readonly [Value, string])[] }): ReactNode {
  const value = useStore(setting);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={String(value)}
        onChange={({ target }) => {
          setting.setState(options[target.selectedIndex]?.[0] ?? value, true);
          reportForeground();
        }}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function SettingCheckbox({ label, setting }: SettingProps<boolean>): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={useStore(setting)}
        onChange={({ target }) => setting.setState(target.checked)}
      />
      {label}
    </label>
  );
}

export function RideControls(): ReactNode {
  const isGpsRunning = useStore(isGpsRunningStore);
  const skipEightHours = (): void => {
    advanceRide(8 * HOUR_MS, true);
    reportForeground();
  };

  return (
    <fieldset>
      <legend>GPS</legend>
      <SettingSelect
        label="Location permission"
        setting={locationAccessSetting}
        options={ACCESS_OPTIONS}
      />
      <SettingSelect
        label="Background permission"
        setting={backgroundPermissionSetting}
        options={PERMISSION_OPTIONS}
      />
      <SettingCheckbox label="Deny the system’s prompts" setting={deniesPromptsSetting} />
      <SettingSelect label="Signal" setting={gpsSignalSetting} options={SIGNAL_OPTIONS} />
      <SettingSelect label="Rate" setting={rideRateSetting} options={RATE_OPTIONS} />
      {RIDE_MINUTES.map((minutes) => (
        <button
          key={minutes}
          disabled={!isGpsRunning}
          onClick={() => advanceRide(minutes * MINUTE_MS + RIDE_MARGIN_MS, false)}
        >
          Ride {minutes} min
        </button>
      ))}
      <button disabled={!isGpsRunning} onClick={skipEightHours}>
        Skip 8 hours
      </button>
      <SettingCheckbox label="Stand still" setting={isStandingSetting} />
      <SettingCheckbox label="Storage is full" setting={isStorageFullSetting} />
      {!isGpsRunning && <p>Start a ride in the app to move. A restart during a ride is a crash.</p>}
    </fieldset>
  );
}
