import { getOpenUntimedIdsAtom } from '@/atoms/days';
import { getDaySummaryAtom } from '@/atoms/month';
import { findItem } from '@/services/days';
import { setItemDone } from '@/services/items/itemEdits';

import { addItem, advanceDays, createTestDevice, TODAY, TOMORROW } from '../../support/testDevice';

let device;
beforeEach(() => {
  device = createTestDevice();
  const when = { dayKey: TODAY, startMin: null, durationMin: 30 };
  addItem(device, 'Buy stamps', '00:00', undefined, { when });
});

const countUntimedItems = () =>
  [TODAY, TOMORROW].map((dayKey) => device.store.get(getDaySummaryAtom(dayKey)).untimedCount);

it('counts an open untimed item on its first day alone', () => {
  expect(countUntimedItems()).toEqual([1, 0]);
});

it('counts a ticked untimed item on the day of its tick alone', () => {
  advanceDays(device, 1);
  const [itemId] = device.store.get(getOpenUntimedIdsAtom(TOMORROW));
  setItemDone(device, findItem(device, itemId), true);
  expect(countUntimedItems()).toEqual([0, 1]);
});
