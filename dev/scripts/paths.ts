import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const PHONE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/phone');

export function getPackageBinary(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
