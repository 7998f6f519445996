import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PUBLISH_RULEBOOK_PATH } from '@/dev/documents/publish-path';
import { LOOPBACK_HOST, PORTS } from '@/dev/emulators';
import {
  DOWNLOAD_MODES,
  downloadModeSetting,
  type DownloadMode,
} from '@/dev/preview/adapters/simulated-downloads';

async function publishRulebook(): Promise<string> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.files}${PUBLISH_RULEBOOK_PATH}`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(await response.text());
  return 'Published. Switch tabs, and the app finds the update.';
}

export function DocumentControls(): ReactNode {
  const downloadMode = useStore(downloadModeSetting);
  const [outcome, setOutcome] = useState('');
  const showFailure = (error: unknown): void => setOutcome(`Not published: ${String(error)}`);

  return (
    <fieldset>
      <legend>Office documents</legend>
      <button onClick={() => publishRulebook().then(setOutcome, showFailure)}>
        Publish a newer rulebook
      </button>
      <label>
        Downloads
        <select
          value={downloadMode}
          onChange={({ target }) => downloadModeSetting.setState(target.value as DownloadMode)}
        >
          {Object.entries(DOWNLOAD_MODES).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {outcome !== '' && <p>{outcome}</p>}
    </fieldset>
  );
}
