import { backup } from './backup';
import { calendar } from './calendar';
import { categories } from './categories';
import { common } from './common';
import { dday } from './dday';
import { passcode } from './passcode';
import { reminders } from './reminders';
import { search } from './search';
import { settings } from './settings';
import { task } from './task';
import { widgets } from './widgets';

export const en = {
  common,
  calendar,
  task,
  categories,
  dday,
  search,
  settings,
  backup,
  passcode,
  reminders,
  widgets,
} as const;
