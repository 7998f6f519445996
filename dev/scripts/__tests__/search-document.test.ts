import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSamplePdf } from '@/dev/documents/sample-documents';
import { ROOT_DIRECTORY } from '@/dev/scripts/paths';

const directory = mkdtempSync(path.join(tmpdir(), 'concho-search-document-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runSearchScript(content: Uint8Array, ...queries: string[]): SpawnSyncReturns<string> {
  const filePath = path.join(directory, 'document.pdf');
  writeFileSync(filePath, content);
  return spawnSync('npm', ['run', '-s', 'search-document', '--', filePath, ...queries], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

it('prints one JSON line per query and nothing else', async () => {
  const pdf = await createSamplePdf('rulebook', '2027.1');

  const { stdout } = runSearchScript(pdf, 'REGELVERSTOSS', 'dressage');

  expect(stdout).toBe('{"query":"REGELVERSTOSS","pages":[22]}\n{"query":"dressage","pages":[]}\n');
});

it('reports a corrupt file on stderr and fails', () => {
  const result = runSearchScript(Buffer.from('not a PDF'), 'bit');

  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/Invalid/) });
});
