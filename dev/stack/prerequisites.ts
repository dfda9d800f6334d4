import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

// In order of preference. The headless shell starts no browser UI, so it needs far less CPU.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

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
    : CHROMIUM_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const chromiumPath = candidates.find(candidate => existsSync(candidate));
  if (chromiumPath === undefined) {
    throw new Error(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}
