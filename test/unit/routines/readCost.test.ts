import { setItemDone } from '@/services/items/itemEdits';
import { addDays } from '@/utils/dayKeys';

import {
  addRoutine,
  createTestDevice,
  getItems,
  restartDevice,
  setTime,
  TODAY,
  updateRoutine
} from '../../support/testDevice';

const ROTA = { type: 'cycle', anchorDayKey: TODAY, dayCount: 8, activeDayIndexes: [0, 1, 2, 3] };
const PERIOD_DAY_COUNT = 4 * ROTA.dayCount;

/** Ticks and revises a routine once in each period, then counts the work of one uncached read. */
function measureRead(periodCount) {
  const device = createTestDevice();
  const routineId = addRoutine(device, { repeat: ROTA });
  let dayKey = TODAY;
  for (let periodIndex = 0; periodIndex < periodCount; periodIndex++) {
    setItemDone(device, getItems(device, dayKey)[0], true);
    updateRoutine(device, routineId, { title: `Shift ${periodIndex}` });
    dayKey = addDays(dayKey, PERIOD_DAY_COUNT);
    setTime(device, `${dayKey}T10:30:00Z`);
  }
  restartDevice(device);
  getItems(device, dayKey);

  const spies = [jest.spyOn(device.platform.keyValueStore, 'getString'), jest.spyOn(Date, 'parse')];
  const itemCount = getItems(device, addDays(dayKey, 2)).length;
  const [storageReadCount, dateParseCount] = spies.map((spy) => spy.mock.calls.length);
  jest.restoreAllMocks();
  return { itemCount, storageReadCount, dateParseCount };
}

it('reads a day with the same work in year ten as in week one', () => {
  const firstWeek = measureRead(0);
  expect(Math.min(...Object.values(firstWeek))).toBeGreaterThan(0);
  expect(measureRead(Math.ceil(3650 / PERIOD_DAY_COUNT))).toEqual(firstWeek);
});
