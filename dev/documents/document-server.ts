import { once } from 'node:events';
import http from 'node:http';

import { PORTS } from '@/dev/emulators';
import { publishNewerRulebook } from '@/dev/seed/documents';
import { documentSchema } from '@/domain/documents/document';

import { PUBLISH_RULEBOOK_PATH } from './publish-path';
import { createSamplePdf } from './sample-documents';

const FILE_PATH_PATTERN = /^\/([a-z]+)-(\d{4}\.\d{1,4})\.pdf$/;

/** Stands in for the association's web server. It generates each sample PDF on request. */
export async function startDocumentServer(host: string): Promise<http.Server> {
  const server = http.createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    handleRequest(request, response).catch((error: unknown) => {
      response.writeHead(500).end(String(error));
    });
  });
  await once(server.listen(PORTS.files, host), 'listening');
  return server;
}

async function handleRequest(
  { method, url = '' }: http.IncomingMessage,
  response: http.ServerResponse,
): Promise<void> {
  if (method === 'POST' && url === PUBLISH_RULEBOOK_PATH) {
    await publishNewerRulebook();
    response.writeHead(204).end();
    return;
  }
  const [, kindName, version] = FILE_PATH_PATTERN.exec(url) ?? [];
  const kind = documentSchema.shape.kind.safeParse(kindName).data;
  if (kind === undefined || version === undefined) {
    response.writeHead(404).end();
    return;
  }
  const pdfBytes = await createSamplePdf(kind, version);
  response.writeHead(200, {
    'Content-Type': 'application/pdf',
    'Content-Length': pdfBytes.length,
    'Cache-Control': 'no-store',
  });
  response.end(pdfBytes);
}
