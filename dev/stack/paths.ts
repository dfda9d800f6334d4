import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored by git. Holds the server binary, uploaded files and logs. */
export const STATE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev');

/** Returns the path of an executable that an npm package installed. */
export function getPackageBinary(name: string): string {
  return path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name);
}
