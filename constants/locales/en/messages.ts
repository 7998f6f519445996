import { account } from './account';
import { animals } from './animals';
import { common } from './common';
import { documents } from './documents';
import { entries } from './entries';
import { profile } from './profile';
import { reminders } from './reminders';
import { rides } from './rides';
import { settings } from './settings';
import { sync } from './sync';
import { tournaments } from './tournaments';
import { validation } from './validation';

export const ENGLISH_MESSAGES = {
  account,
  animals,
  common,
  documents,
  entries,
  profile,
  reminders,
  rides,
  settings,
  sync,
  tournaments,
  validation,
};
