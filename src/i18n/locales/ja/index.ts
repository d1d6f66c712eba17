import alerts from './alerts.json';
import common from './common.json';
import deviceCalendar from './deviceCalendar.json';
import dial from './dial.json';
import home from './home.json';
import items from './items.json';
import purchases from './purchases.json';
import replanning from './replanning.json';
import routines from './routines.json';
import sheets from './sheets.json';
import sync from './sync.json';

export const JA_FILES = [
  alerts,
  common,
  deviceCalendar,
  dial,
  home,
  items,
  purchases,
  replanning,
  routines,
  sheets,
  sync
];
