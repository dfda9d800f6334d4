import { alerts } from './alerts';
import { auth } from './auth';
import { catalog } from './catalog';
import { common } from './common';
import { companies } from './companies';
import { confirmation } from './confirmation';
import { dashboard } from './dashboard';
import { deliveries } from './deliveries';
import { domain } from './domain';
import { employees } from './employees';
import { myPpe } from './myPpe';
import { notifications } from './notifications';
import { ppeFile } from './ppeFile';
import { returns } from './returns';
import { settings } from './settings';
import { sync } from './sync';

export const en = {
  alerts,
  auth,
  catalog,
  common,
  companies,
  confirmation,
  dashboard,
  deliveries,
  domain,
  employees,
  myPpe,
  notifications,
  ppeFile,
  returns,
  settings,
  sync,
};
