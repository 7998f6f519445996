import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST, PORTS } from '@/dev/emulators';

import { APP_URL, createExpoCommand, isMetroRunning } from './expo';
import { PREVIEW_DIRECTORY } from './paths';
import { runCommand, startService } from './processes';
import { ScriptError, type ScriptScope } from './run-script';

const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** The packages' files that the preview loads by URL: its font, and the pdf.js worker and fonts. */
const PUBLIC_ASSETS = [
  ['@fontsource-variable/inter', 'files/inter-latin-wght-normal.woff2'],
  ['pdfjs-dist', 'legacy/build/pdf.worker.min.mjs'],
  ['pdfjs-dist', 'standard_fonts'],
] as const;

async function copyPublicAssets(): Promise<void> {
  for (const [packageName, assetPath] of PUBLIC_ASSETS) {
    const manifestPath = require.resolve(`${packageName}/package.json`, {
      paths: [PREVIEW_DIRECTORY],
    });
    const outputPath = path.join(PREVIEW_DIRECTORY, 'public/generated', path.basename(assetPath));
    await cp(path.join(path.dirname(manifestPath), assetPath), outputPath, { recursive: true });
  }
}

/** Metro builds on the first request, which would otherwise leave the browser blank. */
async function requestBundle(): Promise<void> {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new ScriptError(`${APP_URL} references no bundle. See expo.log.`);
  const response = await fetch(new URL(bundlePath, APP_URL));
  // The status of a streamed response is final only once its body has arrived.
  await response.arrayBuffer();
  if (!response.ok) {
    throw new ScriptError(
      `Bundling the preview failed with status ${response.status}. See expo.log.`,
    );
  }
}

/** Starts Expo's web dev server, and resolves once the bundle is built. */
export async function startPreviewDevServer(scope: ScriptScope): Promise<void> {
  console.log('Bundling the preview…');
  await copyPublicAssets();
  const command = createExpoCommand({
    name: "Expo's dev server",
    args: ['start', '--web', '--localhost', '--port', String(PORTS.preview)],
    cwd: PREVIEW_DIRECTORY,
    // Expo listens on `localhost`, which can resolve to ::1, while APP_URL is an IPv4 address.
    env: { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first` },
    logFileName: 'expo.log',
  });
  await startService(scope, command, isMetroRunning);
  await requestBundle();
}

/** Builds the preview in production mode. */
export async function exportPreview(scope: ScriptScope): Promise<void> {
  console.log('Exporting the preview…');
  await copyPublicAssets();
  await runCommand(
    scope,
    createExpoCommand({
      name: "The preview's export",
      args: ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY],
      cwd: PREVIEW_DIRECTORY,
      logFileName: 'expo.log',
    }),
  );
}

/** Serves the output of `exportPreview` at `APP_URL`. Every route falls back to index.html. */
export async function servePreview(scope: ScriptScope): Promise<void> {
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(PORTS.preview, LOOPBACK_HOST), 'listening');
  scope.addCleanup(() => server.close());
}
