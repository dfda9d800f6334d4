import { seedStack } from '../stack/seedStack';
import { TemporaryStack } from '../stack/TemporaryStack';
import { printStackSummary } from './printStackSummary';
import { runScript, waitForInterrupt } from './runScript';

// Keeps a seeded stack running, so that Playwright runs skip the builds and the seed.
runScript(async () => {
  const temporaryStack = await TemporaryStack.create();

  async function runServices() {
    const stack = await temporaryStack.start('sources');
    await seedStack(stack);
    printStackSummary(stack, {
      'Reuse in Playwright': `export GEARPROOF_STACK=${temporaryStack.descriptionPath}`,
    });
    await temporaryStack.processes.watchServices();
  }

  try {
    await Promise.race([waitForInterrupt(), runServices()]);
  } finally {
    await temporaryStack.destroy();
  }
});
