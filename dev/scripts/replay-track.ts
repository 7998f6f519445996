import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseTrackCsv } from '@/dev/rides/track-csv';
import { analyzeTrack } from '@/domain/rides/statistics';
import { buildContinuousTrack } from '@/domain/rides/track';

function replayFile(filePath: string): void {
  // npm runs scripts in the project root; INIT_CWD is where the command was typed.
  const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
  const { totals } = analyzeTrack(buildContinuousTrack(parseTrackCsv(text)));
  console.log(JSON.stringify(totals));
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s replay-track -- FILE.csv...');
  process.exitCode = 1;
}
for (const filePath of filePaths) {
  try {
    replayFile(filePath);
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
    // Output lines are matched to files by their order, so none may follow a missing one.
    break;
  }
}
