import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { clockOffsetSetting } from '@/dev/preview/adapters/simulated-clock';
import { airplaneModeSetting } from '@/dev/preview/adapters/simulated-network';
import { systemLog } from '@/dev/preview/system-log';
import { MINUTE_MS } from '@/domain/dates';

export function PhoneControls(): ReactNode {
  const isAirplaneMode = useStore(airplaneModeSetting);
  const clockOffsetMinutes = useStore(clockOffsetSetting, (ms) => Math.round(ms / MINUTE_MS));
  const logLines = useStore(systemLog);
  return (
    <fieldset>
      <legend>Device</legend>
      <label>
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={({ target }) => airplaneModeSetting.setState(target.checked)}
        />
        Airplane mode
      </label>
      <button onClick={() => location.reload()}>Restart the app</button>
      {clockOffsetMinutes > 0 && (
        <button onClick={() => clockOffsetSetting.setState(0)}>
          Reset the clock ({clockOffsetMinutes} min ahead)
        </button>
      )}
      {logLines.map((line, index) => (
        <p key={index}>{line}</p>
      ))}
    </fieldset>
  );
}
