import type { en } from '../en/index.ts';
import { audit } from './audit.ts';
import { auth } from './auth.ts';
import { common } from './common.ts';
import { dashboard } from './dashboard.ts';
import { devices } from './devices.ts';
import { events } from './events.ts';
import { guard } from './guard.ts';
import { handling } from './handling.ts';
import { imports } from './imports.ts';
import { inventory } from './inventory.ts';
import { map } from './map.ts';
import { media } from './media.ts';
import { messages } from './messages.ts';
import { navigation } from './navigation.ts';
import { patrol } from './patrol.ts';
import { privacy } from './privacy.ts';
import { records } from './records.ts';
import { reports } from './reports.ts';
import { roster } from './roster.ts';
import { safety } from './safety.ts';
import { settings } from './settings.ts';
import { shares } from './shares.ts';
import { shifts } from './shifts.ts';
import { tasks } from './tasks.ts';
import { users } from './users.ts';

// Model-translated from English.
export const de: typeof en = {
  locale: 'de-DE',
  languageName: 'Deutsch',
  audit,
  auth,
  common,
  dashboard,
  devices,
  events,
  guard,
  handling,
  imports,
  inventory,
  map,
  media,
  messages,
  navigation,
  patrol,
  privacy,
  records,
  reports,
  roster,
  safety,
  settings,
  shares,
  shifts,
  tasks,
  users,
  operations: {
    ...patrol.operations,
    ...events.operations,
    ...tasks.operations,
    ...messages.operations,
    ...safety.operations,
  },
  errors: {
    ...auth.errors,
    ...common.errors,
    ...devices.errors,
    ...events.errors,
    ...guard.errors,
    ...imports.errors,
    ...inventory.errors,
    ...media.errors,
    ...messages.errors,
    ...patrol.errors,
    ...privacy.errors,
    ...records.errors,
    ...reports.errors,
    ...roster.errors,
    ...safety.errors,
    ...settings.errors,
    ...shares.errors,
    ...tasks.errors,
    ...users.errors,
  },
};
