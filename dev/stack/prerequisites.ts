import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function checkGoInstalled(): void {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later: https://go.dev/dl/');
  }
}

/** Returns CHROMIUM_PATH if it is set, else the first Chromium executable on PATH. */
export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      );
  const chromiumPath = candidates.find(candidate => existsSync(candidate));
  if (chromiumPath === undefined) {
    throw new Error(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}
