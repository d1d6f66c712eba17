import { getOpenUntimedIdsAtom } from '@/atoms/days';
import { eventOccurrencesByDayAtom, shownEventsByIdAtom } from '@/atoms/deviceCalendar';
import { createDaySummariesAtom } from '@/atoms/month';
import { findItem } from '@/services/days';
import { setItemDone } from '@/services/items/itemEdits';
import { buildMonthCells } from '@/utils/month/monthCells';
import { listGridDayKeys } from '@/utils/month/months';

import { buildItem, buildRepeat } from '../../support/builders';
import {
  addItem,
  addRoutine,
  advanceDays,
  createTestDevice,
  TODAY,
  TOMORROW
} from '../../support/testDevice';

let device;
beforeEach(() => {
  device = createTestDevice();
});

function listCountedDays(monthKey = '2027-01-01') {
  const summaries = device.store.get(createDaySummariesAtom(listGridDayKeys(monthKey, 1)));
  const context = { monthKey, todayKey: TODAY, selectedDayKeys: [], savedDaysOff: [] };
  return buildMonthCells(summaries, { ...context, columnWidth: 44, height: 300 })
    .filter(({ itemCount }) => itemCount > 0)
    .map(({ dayKey }) => dayKey);
}

function addUntimedItem() {
  const when = { dayKey: TODAY, startMin: null, durationMin: 30 };
  addItem(device, 'Buy stamps', '00:00', undefined, { when });
  return findItem(device, device.store.get(getOpenUntimedIdsAtom(TODAY))[0]);
}

it('counts an open untimed item on its first day alone', () => {
  addUntimedItem();
  expect(listCountedDays()).toEqual([TODAY]);
});

it('counts a ticked untimed item on the day of its tick alone', () => {
  const item = addUntimedItem();
  advanceDays(device, 1);
  setItemDone(device, item, true);
  expect(listCountedDays()).toEqual([TOMORROW]);
});

it('counts a calendar event', () => {
  const event = buildItem('Meeting', '09:00', '10:00', { source: 'calendar', isEditable: false });
  device.store.set(eventOccurrencesByDayAtom, new Map([[TODAY, [event]]]));
  expect(listCountedDays()).toEqual([TODAY]);
});

it('counts an all-day event on each of its days', () => {
  const event = { title: 'Fair', span: { firstDayKey: TODAY, lastDayKey: TOMORROW } };
  device.store.set(shownEventsByIdAtom, new Map([['fair', event]]));
  expect(listCountedDays()).toEqual([TODAY, TOMORROW]);
});

it('counts no preview', () => {
  addRoutine(device, { repeat: buildRepeat([1]) });
  expect(listCountedDays('2027-02-01')).toEqual(['2027-02-01']);
});
