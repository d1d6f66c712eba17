import { getOpenUntimedIdsAtom } from '@/atoms/days';
import { getAnytimeSummaryAtom } from '@/atoms/replanning';
import { findItem } from '@/services/days';
import {
  fitItemsIn,
  makeItemsAnytime,
  moveItemsToTomorrow
} from '@/services/replanning/rescheduleEdits';
import { listDayKeys } from '@/utils/dayKeys';
import { layOutChips } from '@/utils/replanning/chipLayout';

import { getItem, listDay, restartDevice, TODAY, TOMORROW } from '../../support/testDevice';
import { createDay, getNoticeText, setMeeting } from './support';

function buildUntimed(title, dayKey = TODAY) {
  return [title, '00:00', undefined, { dayKey, when: { dayKey, startMin: null, durationMin: 30 } }];
}

function listUntimed(device, dayKey = TODAY) {
  return device.store.get(getOpenUntimedIdsAtom(dayKey)).map((id) => findItem(device, id));
}

describe('Fit in', () => {
  it('takes the next gap that holds the item', () => {
    const device = createDay('09:10', ['Write', '09:00', '10:00'], buildUntimed('Stamps'));
    setMeeting(device, '10:20', '11:00');
    fitItemsIn(device, listUntimed(device));
    expect(listDay(device)).toContain('Stamps 11:00-11:30');
  });

  it('uses the time that an early tick freed', () => {
    const device = createDay(
      '09:10',
      ['Write', '09:00', '10:00', { done: true }],
      buildUntimed('Stamps')
    );
    fitItemsIn(device, listUntimed(device));
    expect(listDay(device)).toContain('Stamps 09:10-09:40');
  });

  it('says so when no gap holds the item', () => {
    const device = createDay('22:45', ['Sleep', '23:00', '07:00'], buildUntimed('Stamps'));
    fitItemsIn(device, listUntimed(device));
    expect(listUntimed(device)).toHaveLength(1);
    expect(getNoticeText(device)).toBe('No gap is long enough for Stamps');
  });

  it('restores the length of a task that was made Anytime', () => {
    const device = createDay('14:00', ['Write', '09:00', '10:15']);
    makeItemsAnytime(device, [getItem(device, 'Write')]);
    fitItemsIn(device, listUntimed(device));
    expect(listDay(device)).toEqual(['Write 14:00-15:15']);
  });
});

it('hides an old untimed item until tomorrow', () => {
  const device = createDay('09:00', buildUntimed('Stamps', '2027-01-01'));
  moveItemsToTomorrow(device, listUntimed(device));
  expect([listUntimed(device).length, listUntimed(device, TOMORROW).length]).toEqual([0, 1]);
});

describe('the line of chips', () => {
  function countStorageReads(itemCount) {
    const items = listDayKeys('2026-01-01', itemCount).map((dayKey) =>
      buildUntimed('Errand', dayKey)
    );
    const device = createDay('09:00', ...items);
    restartDevice(device);
    const getString = jest.spyOn(device.platform.keyValueStore, 'getString');
    device.store.get(getAnytimeSummaryAtom(TODAY));
    return getString.mock.calls.length;
  }

  it('reads no more for many open items than for a few', () => {
    expect(countStorageReads(100)).toBe(countStorageReads(10));
  });

  it.each([
    ['all that fit', ['Post', 'Bank'], 2, 2],
    ['as many as leave room for the count', ['Buy stamps', 'Book dentist', 'Post'], 4, 2],
    ['the item after a long title', ['W'.repeat(60), 'Post'], 2, 2]
  ])('shows %s', (_, titles, totalCount, expected) => {
    const line = { heading: 'Anytime', titles, totalCount, width: 342, fontSize: 12 };
    expect(layOutChips(line).visibleCount).toBe(expected);
  });
});
