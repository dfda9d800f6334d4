import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { test as baseTest, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../dev/stack/paths';
import { findChromiumPath } from '../../dev/stack/prerequisites';
import { readEmailCode } from '../../dev/stack/readEmailCode';
import type { Stack } from '../../dev/stack/startStack';
import { createPlant, type Plant } from './plant';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** A company that belongs to this test alone. */
  plant: Plant;
  /** The default is a phone with a notch and a home indicator. Override it with `test.use`. */
  safeAreaInsets: { top: number; bottom: number };
  /** Writes the page to screenshots/<name>.png. */
  saveScreenshot(name: string): Promise<void>;
}

interface WorkerFixtures {
  stack: Stack;
  /** The server's own address, without the preview's proxy. */
  apiUrl: string;
  /** Waits for an unread message to `email` and returns the code in it. */
  readEmailCode(email: string): Promise<string>;
  /** Runs a `gearproof` subcommand, such as 'run-daily-job', and resolves to its standard output. */
  runServerCommand(...args: string[]): Promise<string>;
}

function readStackDescription(): Stack {
  const descriptionPath = process.env.GEARPROOF_STACK || process.env.GEARPROOF_RUN_STACK;
  if (!descriptionPath) {
    throw new Error('Neither GEARPROOF_STACK nor GEARPROOF_RUN_STACK is set');
  }
  return JSON.parse(readFileSync(descriptionPath, 'utf8'));
}

/** Sets the CSS env(safe-area-inset-*) values, which react-native-safe-area-context reads. */
async function setSafeAreaInsets(page: Page, insets: TestFixtures['safeAreaInsets']) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  launchOptions: [
    ({}, use) => use({ executablePath: findChromiumPath(), args: ['--disable-gpu'] }),
    { scope: 'worker' },
  ],
  stack: [({}, use) => use(readStackDescription()), { scope: 'worker' }],
  apiUrl: [({ stack }, use) => use(stack.apiUrl), { scope: 'worker' }],
  readEmailCode: [
    ({ stack }, use) => use(email => readEmailCode(stack.inboxUrl, email)),
    { scope: 'worker' },
  ],
  runServerCommand: [
    ({ stack }, use) =>
      use(async (...args) => {
        const env = { ...process.env, ...stack.serverEnv };
        return (await promisify(execFile)(stack.serverBinary, args, { env })).stdout;
      }),
    { scope: 'worker' },
  ],
  plant: async ({ apiUrl, readEmailCode: readCode }, use) =>
    use(await createPlant({ apiUrl, readEmailCode: readCode })),
  baseURL: ({ stack }, use) => use(stack.previewUrl),
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  page: async ({ page, safeAreaInsets }, use) => {
    await setSafeAreaInsets(page, safeAreaInsets);
    await use(page);
  },
  saveScreenshot: ({ page }, use) =>
    use(async name => {
      await page.screenshot({
        path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `${name}.png`),
        animations: 'disabled',
      });
    }),
});
