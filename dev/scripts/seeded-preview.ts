import { startEmulators } from './emulator-suite';
import {
  APP_PORTS,
  checkPrerequisites,
  CHROMIUM_PROGRAM,
  EMULATOR_PORTS,
  EMULATOR_PROGRAMS,
} from './prerequisites';
import { exportPreview, servePreview } from './preview';
import type { ScriptScope } from './run-script';
import { serveSampleData } from './sample-data';

/** Serves the production-mode preview on seeded emulators, for a script that drives Chromium. */
export async function startSeededPreview(scope: ScriptScope): Promise<void> {
  await checkPrerequisites({
    programs: [...EMULATOR_PROGRAMS, CHROMIUM_PROGRAM],
    ports: [...EMULATOR_PORTS, ...APP_PORTS],
  });
  await startEmulators(scope);
  await Promise.all([serveSampleData(scope), exportPreview(scope)]);
  await servePreview(scope);
}
