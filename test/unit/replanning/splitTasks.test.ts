import { WEEKDAYS } from '@/lib/constants/time';
import { moveItemsToTomorrow } from '@/services/replanning/rescheduleEdits';

import { buildRepeat, buildTimes, buildWhen } from '../../support/builders';
import {
  addItem,
  addRoutine,
  getItem,
  listDay,
  setTime,
  TODAY,
  TOMORROW
} from '../../support/testDevice';
import { createDay, delayTask, getNoticeText, startTask } from './support';

function addOneNight(device) {
  addItem(device, 'Sleep', '23:00', '07:00');
}

function addEveryNight(device) {
  addRoutine(device, {
    title: 'Sleep',
    times: buildTimes('23:00', '07:00'),
    repeat: buildRepeat(WEEKDAYS)
  });
}

describe.each([
  ['a single night', addOneNight],
  ['a routine night', addEveryNight]
])('%s', (_, addSleep) => {
  let device;
  const getSleepWhen = () => getItem(device, 'Sleep', TOMORROW).when;

  beforeEach(() => {
    device = createDay('22:30', ['Read', '22:00', '23:00']);
    addSleep(device);
  });

  it('follows the task before it as a whole', () => {
    delayTask(device, 'Read', 5);
    expect(getSleepWhen()).toEqual(buildWhen('23:05', '07:05'));
  });

  it('can be pushed past midnight', () => {
    delayTask(device, 'Sleep', 65);
    expect(getSleepWhen()).toEqual(buildWhen('00:05', '08:05', TOMORROW));
  });

  it('ends at a fixed task in the morning, and says so', () => {
    addItem(device, 'Train', '07:00', '08:00', { dayKey: TOMORROW, fixed: true });
    delayTask(device, 'Read', 30);
    expect(getSleepWhen()).toEqual(buildWhen('23:30', '07:00'));
    expect(getNoticeText(device)).toContain('Sleep ends at 07:00, when Train starts');
  });

  it('starts early as a whole', () => {
    startTask(device, 'Sleep');
    expect(getSleepWhen()).toEqual(buildWhen('22:30', '06:30'));
  });

  it.each([`${TODAY}T23:30`, `${TOMORROW}T06:50`])('stretches into the morning at %s', (time) => {
    addItem(device, 'Shower', '07:00', '07:15', { dayKey: TOMORROW });
    setTime(device, `${time}:00Z`);
    delayTask(device, 'Sleep', 15);
    expect(getSleepWhen()).toEqual(buildWhen('23:00', '07:15'));
    expect(listDay(device, TOMORROW)).toContain('Shower 07:15-07:30');
  });

  it('cannot be restarted in the morning', () => {
    setTime(device, `${TOMORROW}T06:30:00Z`);
    startTask(device, 'Sleep');
    expect(getSleepWhen()).toEqual(buildWhen('23:00', '07:00'));
  });
});

describe('Move to tomorrow', () => {
  it('moves a single night as a whole', () => {
    const device = createDay('22:30');
    addOneNight(device);
    moveItemsToTomorrow(device, [getItem(device, 'Sleep')]);
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([[], ['Sleep 23:00-24:00']]);
  });

  it('never doubles a routine night', () => {
    const device = createDay('22:30');
    addEveryNight(device);
    moveItemsToTomorrow(device, [getItem(device, 'Sleep', TOMORROW)]);
    expect(listDay(device, TOMORROW)).toEqual(['Sleep 00:00-07:00', 'Sleep 23:00-24:00']);
  });

  it('moves an instance to a day that its routine does not fill', () => {
    const device = createDay('07:00');
    addRoutine(device, { repeat: buildRepeat([4]) });
    moveItemsToTomorrow(device, [getItem(device, 'Coffee')]);
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([[], ['Coffee 08:00-08:30']]);
  });
});
