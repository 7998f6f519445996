import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { checkPrerequisites, type Program } from '@/dev/scripts/prerequisites';

const NODE: Program = {
  name: 'Node',
  executable: process.execPath,
  versionArgument: '--version',
  installHint: 'Install Node.',
};
const MISSING_PROGRAM: Program = {
  name: 'Java',
  executable: 'concho-missing-program',
  versionArgument: '-version',
  installHint: 'Install Java.',
};

let server: Server;
let port: number;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = (server.address() as AddressInfo).port;
});

afterEach(() => {
  server.close();
});

it('accepts an installed program', async () => {
  await expect(checkPrerequisites({ programs: [NODE] })).resolves.toBeUndefined();
});

it('names a missing program and how to install it', async () => {
  await expect(checkPrerequisites({ programs: [MISSING_PROGRAM] })).rejects.toThrow(
    'Java is missing: "concho-missing-program -version" failed. Install Java.',
  );
});

it('treats a program that exits with an error as missing', async () => {
  const failingProgram = { ...NODE, versionArgument: '--unknown-option' };
  await expect(checkPrerequisites({ programs: [failingProgram] })).rejects.toThrow(
    'Node is missing',
  );
});

it('accepts an available port', async () => {
  await once(server.close(), 'close');
  await expect(
    checkPrerequisites({ ports: [{ port, serverName: 'the Auth emulator' }] }),
  ).resolves.toBeUndefined();
});

it('names a busy port and the server that needs it', async () => {
  await expect(
    checkPrerequisites({ ports: [{ port, serverName: 'the Auth emulator' }] }),
  ).rejects.toThrow(
    `Port ${port} is in use, and the Auth emulator needs it. Stop the process that listens on it.`,
  );
});

it('reports every problem in one error', async () => {
  await expect(
    checkPrerequisites({
      programs: [MISSING_PROGRAM],
      ports: [{ port, serverName: 'the Auth emulator' }],
    }),
  ).rejects.toThrow(/^Java is missing.*\nPort \d+ is in use/);
});
