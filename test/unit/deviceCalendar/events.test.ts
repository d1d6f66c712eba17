import { getDayAtom } from '@/atoms/days';
import { calendarStatusAtom } from '@/atoms/deviceCalendar';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { applyTimeChange } from '@/services/clock';
import {
  hideCalendars,
  hideEvent,
  showCalendars,
  startCalendarService,
  toggleCalendar
} from '@/services/deviceCalendar/calendarService';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { runBackgroundRefresh } from '@/services/lifecycle';
import { copyDay } from '@/services/month/copyDay';
import { replanTask } from '@/services/replanning/replanEdits';

import { exportText } from '../../support/backups';
import {
  addItem,
  createTestDevice,
  flushPromises,
  getItem,
  listDay,
  restartDevice,
  syncDevices,
  TODAY,
  TOMORROW
} from '../../support/testDevice';

const buildEvent = (title, start, end, overrides = {}) => ({
  id: 'series',
  title,
  start: `${TODAY}T${start}Z`,
  end: `${TODAY}T${end}Z`,
  ...overrides
});
const REVIEW = buildEvent('Review', '11:00', '12:00');
const SWIM = buildEvent('Swim', '17:00', '18:00', { id: 'other', calendarTitle: 'Family' });

let device;
let calendar;
beforeEach(() => {
  device = createTestDevice();
  calendar = device.platform.calendar;
  startCalendarService(device);
});

function showEvents(...events) {
  calendar.setEvents(events);
  return showCalendars(device);
}

function resumeApp() {
  applyTimeChange(device);
  return flushPromises();
}

it('reads nothing until the switch is on', async () => {
  const hasAccess = jest.spyOn(calendar, 'hasAccess');
  await resumeApp();
  expect(hasAccess).not.toHaveBeenCalled();
});

it('shifts an event with the zone', async () => {
  await showEvents(REVIEW);
  device.platform.clock.zone = 'Asia/Kolkata';
  await resumeApp();
  expect(listDay(device)).toEqual(['Review 16:30-17:30']);
});

it('shifts an event with the zone when the calendars cannot be read again', async () => {
  await showEvents(REVIEW);
  jest.spyOn(calendar, 'listCalendars').mockRejectedValue(new Error('The provider is unavailable'));
  device.platform.clock.zone = 'Asia/Kolkata';
  await resumeApp();
  expect(listDay(device)).toEqual(['Review 16:30-17:30']);
});

it('shows an event across midnight on both days', async () => {
  await showEvents(buildEvent('Flight', '22:00', '', { end: `${TOMORROW}T02:00Z` }));
  expect([listDay(device), listDay(device, TOMORROW)]).toEqual([
    ['Flight 22:00-24:00'],
    ['Flight 00:00-02:00']
  ]);
});

it('draws no arc for an event of 24 hours', async () => {
  await showEvents({ ...REVIEW, end: `${TOMORROW}T11:00Z` });
  expect(listDay(device)).toEqual([]);
});

it('reads another month when a screen shows one of its days', async () => {
  await showEvents({ ...REVIEW, start: '2027-06-01T11:00Z', end: '2027-06-01T12:00Z' });
  device.store.sub(getDayAtom('2027-06-01'), () => {});
  await flushPromises();
  expect(listDay(device, '2027-06-01')).toEqual(['Review 11:00-12:00']);
});

it('keeps the identity of a day whose events are read again unchanged', async () => {
  await showEvents(REVIEW);
  const expected = device.store.get(getDayAtom(TODAY));
  await resumeApp();
  expect(device.store.get(getDayAtom(TODAY))).toBe(expected);
});

it('shows the other calendars when one fails', async () => {
  calendar.setMode('failing');
  await showEvents(REVIEW, SWIM);
  expect([listDay(device), device.store.get(calendarStatusAtom).failedCalendarIds]).toEqual([
    ['Review 11:00-12:00'],
    ['Family']
  ]);
});

it('leaves out a calendar that is switched off', async () => {
  await showEvents(REVIEW, SWIM);
  await toggleCalendar(device, 'Work');
  expect(listDay(device)).toEqual(['Swim 17:00-18:00']);
});

it('removes the events when access is withdrawn', async () => {
  await showEvents(REVIEW);
  calendar.setMode('denied');
  await resumeApp();
  expect([listDay(device), device.store.get(calendarStatusAtom).hasAccess]).toEqual([[], false]);
});

describe('with a series on two days', () => {
  const countEvents = () => [TODAY, TOMORROW].map((dayKey) => listDay(device, dayKey).length);
  beforeEach(() =>
    showEvents(REVIEW, { ...REVIEW, start: `${TOMORROW}T11:00Z`, end: `${TOMORROW}T12:00Z` })
  );

  it('hides one occurrence', () => {
    hideEvent(device, getItem(device, 'Review').id);
    expect(countEvents()).toEqual([0, 1]);
  });

  it('hides the series', () => {
    hideEvent(device, 'series');
    expect(countEvents()).toEqual([0, 0]);
  });

  it('undoes a hide', () => {
    hideEvent(device, 'series');
    undoLastEdit(device);
    expect(countEvents()).toEqual([1, 1]);
  });
});

it.each([
  [false, '12:00-12:20'],
  [true, '11:10-11:30']
])('delays a task around an event unless it is free: %s', async (isFree, expected) => {
  await showEvents({ ...REVIEW, isFree });
  addItem(device, 'Email', '10:40', '11:00');
  replanTask(device, getItem(device, 'Email').id, { type: 'delay', delayMin: 30 });
  expect(listDay(device)).toEqual(['Review 11:00-12:00', `Email ${expected}`]);
});

it('leaves no trace of an event in storage, the cloud, a backup, the log or an alert', async () => {
  await showEvents(REVIEW);
  addItem(device, 'Run', '18:00');
  copyDay(device, TODAY, [TOMORROW]);
  await Promise.all([syncDevices(device), refillAlerts(device)]);
  const { keyValueStore, syncStore, logger, notifier } = device.platform;
  const outputs = [
    keyValueStore.getAllKeys().map(keyValueStore.getString),
    syncStore.cloud.readRecords(),
    await exportText(device),
    logger.readLog(),
    await notifier.pending()
  ];
  expect(JSON.stringify(outputs)).not.toContain('Review');
});

describe('the widgets', () => {
  const readSnapshot = () => JSON.stringify(device.platform.widgets.snapshot);
  beforeEach(() => showEvents(REVIEW));

  it('get the events from a background task in a new process', async () => {
    restartDevice(device);
    await runBackgroundRefresh(device);
    expect(readSnapshot()).toContain('Review');
  });

  it('lose the events when the switch goes off', async () => {
    await runBackgroundRefresh(device);
    hideCalendars(device);
    await runBackgroundRefresh(device);
    expect(readSnapshot()).not.toContain('Review');
  });
});
