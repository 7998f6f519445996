import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import type { ExpoConfig } from 'expo/config';

import { ROOT_DIRECTORY } from '@/dev/scripts/paths';

/** Runs the Expo CLI with no variables besides `variables`, and without the developer's .env. */
async function runExpo(
  binary: 'bin/cli' | 'bin/autolinking',
  args: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(ROOT_DIRECTORY, 'node_modules/expo', binary), ...args, '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'test',
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...variables,
      },
    },
  );
  return stdout;
}

export async function readConfig(
  type: 'public' | 'introspect',
  variables: Record<string, string>,
): Promise<ExpoConfig> {
  return JSON.parse(await runExpo('bin/cli', ['config', '--type', type], variables));
}

/** Returns the permissions that Gradle merges in from the autolinked libraries' manifests. */
export async function readLibraryPermissions(): Promise<string[]> {
  const [expoOutput, reactNativeOutput] = await Promise.all([
    runExpo('bin/autolinking', ['resolve', '--platform', 'android']),
    runExpo('bin/autolinking', ['react-native-config', '--platform', 'android']),
  ]);
  const expoModules: { projects: { sourceDir: string }[] }[] = JSON.parse(expoOutput).modules;
  const reactNativeModules = Object.values<{ platforms: { android: { sourceDir: string } } }>(
    JSON.parse(reactNativeOutput).dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...reactNativeModules.map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?:name="([^"]+)"/g),
    ])
    .flatMap(([, name]) => name ?? []);
}
