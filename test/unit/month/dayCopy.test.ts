import { eventOccurrencesByDayAtom } from '@/atoms/deviceCalendar';
import { noticeAtom } from '@/atoms/notice';
import { copyDay } from '@/services/month/copyDay';
import { listDayKeys } from '@/utils/dayKeys';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { buildItem } from '../../support/builders';
import {
  addItem,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  moveItem,
  syncDevices,
  TODAY,
  TOMORROW
} from '../../support/testDevice';

const LUNCH = ['Lunch 12:30-13:30'];
const TUESDAY = '2027-01-12';

let cloud;
let device;
beforeEach(() => {
  cloud = createMemoryCloud();
  device = createTestDevice({ cloud });
  addItem(device, 'Lunch', '12:30', '13:30', { done: true });
});

const getNoticeText = () => device.store.get(noticeAtom).text;

it('adds nothing when a day is copied twice', () => {
  copyDay(device, TODAY, [TOMORROW]);
  copyDay(device, TODAY, [TOMORROW]);
  expect(listDay(device, TOMORROW)).toEqual(LUNCH);
  expect(getNoticeText()).toBe('Nothing added, 1 skipped: it is already there');
});

it('skips an item that the target has with another length, and counts it', () => {
  addItem(device, 'Lunch', '12:30', '13:15', { dayKey: TOMORROW });
  copyDay(device, TODAY, [TOMORROW, TUESDAY]);
  expect(listDay(device, TOMORROW)).toEqual(['Lunch 12:30-13:15']);
  expect(getNoticeText()).toBe('Day copied: 1 added, 1 skipped');
});

it('adds an item whose title the target has at another time of day', () => {
  addItem(device, 'Lunch', '13:30', '14:00', { dayKey: TOMORROW });
  copyDay(device, TODAY, [TOMORROW]);
  expect(listDay(device, TOMORROW)).toEqual([...LUNCH, 'Lunch 13:30-14:00']);
});

it('makes one item when two devices make the same copy', async () => {
  const tablet = createTestDevice({ cloud });
  await syncDevices(device, tablet);
  copyDay(device, TODAY, [TOMORROW]);
  copyDay(tablet, TODAY, [TOMORROW]);
  await syncDevices(device, tablet, device);
  expect([listDay(device, TOMORROW), listDay(tablet, TOMORROW)]).toEqual([LUNCH, LUNCH]);
});

it('leaves an earlier copy on the day that it has moved to', () => {
  copyDay(device, TODAY, [TOMORROW]);
  moveItem(device, getItem(device, 'Lunch', TOMORROW), TUESDAY);
  copyDay(device, TODAY, [TOMORROW]);
  expect([listDay(device, TOMORROW), listDay(device, TUESDAY)]).toEqual([LUNCH, LUNCH]);
});

it('copies again after a copy was deleted', () => {
  copyDay(device, TODAY, [TOMORROW]);
  deleteItem(device, getItem(device, 'Lunch', TOMORROW));
  copyDay(device, TODAY, [TOMORROW]);
  expect(listDay(device, TOMORROW)).toEqual(LUNCH);
});

it('keeps the length of an id through copies of copies', () => {
  const dayKeys = listDayKeys(TODAY, 30);
  dayKeys.slice(1).forEach((dayKey, index) => copyDay(device, dayKeys[index], [dayKey]));
  expect(getItem(device, 'Lunch', dayKeys.at(-1)).id).toHaveLength(
    getItem(device, 'Lunch').id.length
  );
});

it('clears the done mark of a copy', () => {
  copyDay(device, TODAY, [TOMORROW]);
  expect(getItem(device, 'Lunch', TOMORROW).done).toBe(false);
});

it('copies the second half of a night shift to the following day', () => {
  addItem(device, 'Shift', '22:00', '06:00');
  copyDay(device, TODAY, [TUESDAY]);
  expect(listDay(device, '2027-01-13')).toEqual(['Shift 00:00-06:00']);
});

it('leaves out a task that started the day before', () => {
  addItem(device, 'Shift', '22:00', '06:00', { dayKey: '2027-01-06' });
  copyDay(device, TODAY, [TUESDAY]);
  expect(listDay(device, TUESDAY)).toEqual(LUNCH);
});

it('leaves out calendar events', () => {
  const event = buildItem('Meeting', '09:00', '10:00', { source: 'calendar', isEditable: false });
  device.store.set(eventOccurrencesByDayAtom, new Map([[TODAY, [event]]]));
  copyDay(device, TODAY, [TUESDAY]);
  expect(listDay(device, TUESDAY)).toEqual(LUNCH);
});
