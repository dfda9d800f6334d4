import { seedStack } from '../../dev/stack/seedStack';
import { test as setup } from './fixtures';

setup('load the development seed', async ({ stack }) => {
  setup.skip(Boolean(process.env.GEARPROOF_STACK), 'A reused stack is already seeded.');
  await seedStack(stack);
});
