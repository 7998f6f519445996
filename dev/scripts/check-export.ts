import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { z } from 'zod';

import easJson from '@/eas.json';

import { createExpoCommand } from './expo';
import { findExportViolations, type ExportContents } from './export-rules';
import { ROOT_DIRECTORY } from './paths';
import { runCommand } from './processes';
import { runScript, ScriptError, type ScriptScope } from './run-script';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), type: z.string() }));

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

function createPlaceholderVariables(): Record<string, string> {
  const example = parseEnv(readFileSync(path.join(ROOT_DIRECTORY, '.env.example'), 'utf8'));
  return Object.fromEntries(Object.keys(example).map((name) => [name, 'placeholder']));
}

/** Exports both platforms below `workDirectory`, and returns the output directory. */
async function exportApp(
  scope: ScriptScope,
  workDirectory: string,
  flags: string[],
): Promise<string> {
  const outputDirectory = mkdtempSync(path.join(workDirectory, 'output-'));
  const platformFlags = PLATFORMS.map((platform) => `--platform=${platform}`);
  await runCommand(
    scope,
    createExpoCommand({
      name: 'The production export',
      args: ['export', ...platformFlags, `--output-dir=${outputDirectory}`, ...flags],
      env: {
        ...createPlaceholderVariables(),
        ...easJson.build.production.env,
        EXPO_NO_DOTENV: '1',
        // Metro caches in TMPDIR. A separate one keeps the inlined placeholders out of real builds.
        TMPDIR: workDirectory,
      },
      logFileName: 'export.log',
    }),
  );
  return outputDirectory;
}

function getBundlePath(outputDirectory: string, platform: Platform): string {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'), metadataSchema);
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

async function listModulesAndFonts(
  scope: ScriptScope,
  workDirectory: string,
): Promise<Omit<ExportContents, 'bytecodeFiles'>> {
  const outputDirectory = await exportApp(scope, workDirectory, [
    '--no-bytecode',
    '--source-maps',
    '--dump-assetmap',
  ]);
  const modulePaths = PLATFORMS.flatMap(
    (platform) =>
      readJson(`${getBundlePath(outputDirectory, platform)}.map`, sourceMapSchema).sources,
  );
  if (!modulePaths.includes('/index.tsx')) {
    throw new ScriptError(
      'The source maps do not list /index.tsx, so their paths are not relative to the root.',
    );
  }
  const assets = Object.values(
    readJson(path.join(outputDirectory, 'assetmap.json'), assetMapSchema),
  );
  const fontNames = assets
    .filter(({ type }) => ['ttf', 'otf'].includes(type))
    .map(({ name }) => name);
  return { modulePaths, fontNames };
}

/** Needs an export of its own: with source maps, the bytecode omits its debug data and is smaller. */
async function measureBytecode(
  scope: ScriptScope,
  workDirectory: string,
): Promise<ExportContents['bytecodeFiles']> {
  if (!CAN_COMPILE_BYTECODE) {
    console.warn(
      `The bytecode size is not checked: Hermes has no compiler for linux-${process.arch}.`,
    );
    return [];
  }
  const outputDirectory = await exportApp(scope, workDirectory, []);
  return PLATFORMS.map((platform) => ({
    platform,
    sizeBytes: statSync(getBundlePath(outputDirectory, platform)).size,
  }));
}

async function checkExport(scope: ScriptScope): Promise<void> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'concho-export-'));
  scope.addCleanup(() => rmSync(workDirectory, { recursive: true, force: true }));

  console.log('Exporting the app for Android and iOS…');
  const contents = await listModulesAndFonts(scope, workDirectory);
  const bytecodeFiles = await measureBytecode(scope, workDirectory);
  for (const { platform, sizeBytes } of bytecodeFiles) {
    console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`);
  }

  const violations = findExportViolations({ ...contents, bytecodeFiles });
  if (violations.length > 0) throw new ScriptError(violations.join('\n'));
  console.log('The export has no development module and no other font than the two icon sets.');
}

void runScript(checkExport);
