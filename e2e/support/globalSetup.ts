import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../dev/stack/paths';
import { findChromiumPath } from '../../dev/stack/prerequisites';
import { TemporaryStack } from '../../dev/stack/TemporaryStack';

/** Starts a stack for this run, unless GEARPROOF_STACK names one from `npm run dev:test-stack`. */
export default async function setUpStack() {
  // Fails once here, before the builds, instead of in every test.
  findChromiumPath();
  if (process.env.GEARPROOF_STACK) {
    return;
  }

  const temporaryStack = await TemporaryStack.create(
    path.join(REPOSITORY_DIRECTORY, `test-results/${process.env.GEARPROOF_RUN_ID}/logs`),
  );
  try {
    await temporaryStack.start('production');
  } catch (error) {
    await temporaryStack.destroy();
    throw error;
  }
  process.env.GEARPROOF_RUN_STACK = temporaryStack.descriptionPath;
  return () => temporaryStack.destroy();
}
