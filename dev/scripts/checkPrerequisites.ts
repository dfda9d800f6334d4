import { checkDatabaseServer } from '../stack/database';
import { checkGoInstalled } from '../stack/prerequisites';
import { runScript } from './runScript';

runScript(async () => {
  checkGoInstalled();
  await checkDatabaseServer();
});
