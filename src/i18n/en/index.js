import account from './account.json';
import admin from './admin.json';
import alerts from './alerts.json';
import auth from './auth.json';
import calls from './calls.json';
import common from './common.json';
import devices from './devices.json';
import format from './format.json';
import history from './history.json';
import media from './media.json';
import monitor from './monitor.json';
import patient from './patient.json';
import people from './people.json';
import push from './push.json';
import sensors from './sensors.json';
import settings from './settings.json';

export const en = {
  account,
  admin,
  alerts,
  auth,
  calls,
  common,
  devices,
  format,
  history,
  media,
  monitor,
  patient,
  people,
  push,
  sensors,
  settings,
};
