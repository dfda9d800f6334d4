import { alerts } from './alerts';
import { audit } from './audit';
import { auth } from './auth';
import { batchDelivery } from './batchDelivery';
import { badges } from './badges';
import { catalog } from './catalog';
import { common } from './common';
import { companies } from './companies';
import { confirmation } from './confirmation';
import { coverage } from './coverage';
import { dashboard } from './dashboard';
import { deliveries } from './deliveries';
import { documents } from './documents';
import { domain } from './domain';
import { employees } from './employees';
import { forecast } from './forecast';
import { kits } from './kits';
import { myPpe } from './myPpe';
import { notifications } from './notifications';
import { ppeFile } from './ppeFile';
import { returns } from './returns';
import { settings } from './settings';
import { status } from './status';
import { sync } from './sync';

export const en = {
  alerts,
  audit,
  auth,
  batchDelivery,
  badges,
  catalog,
  common,
  companies,
  confirmation,
  coverage,
  dashboard,
  deliveries,
  documents,
  domain,
  employees,
  forecast,
  kits,
  myPpe,
  notifications,
  ppeFile,
  returns,
  settings,
  status,
  sync,
};
