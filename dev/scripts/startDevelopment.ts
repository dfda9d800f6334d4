import path from 'node:path';

import getPort from 'get-port';

import { DATABASE_URL, dropDatabase, isDatabaseEmpty } from '../stack/database';
import { getPackageBinary, STATE_DIRECTORY } from '../stack/paths';
import { ProcessGroup } from '../stack/ProcessGroup';
import { seedStack } from '../stack/seedStack';
import { LOOPBACK_HOST, startStack } from '../stack/startStack';
import { printStackSummary } from './printStackSummary';
import { runScript, waitForInterrupt } from './runScript';

const LOG_DIRECTORY = path.join(STATE_DIRECTORY, 'logs');

// Debug builds of the phone app connect to the API and Metro ports, so the ports are fixed.
const PORTS = { api: 8080, metro: 8081, preview: 5173, smtp: 1025, inbox: 1080 };
const METRO_URL = `http://${LOOPBACK_HOST}:${PORTS.metro}`;

async function checkPortsFree() {
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await getPort({ host: LOOPBACK_HOST, port })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
    }
  }
}

function startMetro(processes: ProcessGroup) {
  const args = ['start', '--host', LOOPBACK_HOST, '--port', `${PORTS.metro}`, '--no-interactive'];
  return processes.startService(
    { name: 'metro', file: getPackageBinary('react-native'), args },
    `${METRO_URL}/status`,
  );
}

runScript(async () => {
  await checkPortsFree();
  let isSeedPending = await isDatabaseEmpty(DATABASE_URL);
  const processes = new ProcessGroup(LOG_DIRECTORY);

  async function runServices() {
    console.log('Building and starting the server, Metro and the browser preview...');
    const stack = await startStack(processes, {
      databaseUrl: DATABASE_URL,
      stateDirectory: STATE_DIRECTORY,
      ports: PORTS,
      previewMode: 'hot-reload',
    });
    await startMetro(processes);
    if (isSeedPending) {
      console.log('Seeding the new database...');
      await seedStack(stack);
      isSeedPending = false;
    }
    printStackSummary(stack, { Metro: METRO_URL, Logs: LOG_DIRECTORY });
    await processes.watchServices();
  }

  try {
    await Promise.race([waitForInterrupt(), runServices()]);
  } finally {
    await processes.stopAll();
    // The database was empty at the start. Dropping it makes the next run seed it again, in full.
    if (isSeedPending) {
      await dropDatabase(DATABASE_URL);
    }
  }
});
