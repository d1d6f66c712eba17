import { readDay } from '@/services/days';
import { saveDaysOff } from '@/services/routines/daysOffEdits';
import { createDaysOffPreview } from '@/services/routines/daysOffPreview';
import { listDayKeys } from '@/utils/dayKeys';
import { buildDayRange } from '@/utils/month/dayRanges';

import { buildTimes, formatItem } from '../../support/builders';
import {
  addRoutine,
  createTestDevice,
  deleteItem,
  getItem,
  moveItem,
  setTime,
  TODAY,
  updateItem
} from '../../support/testDevice';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = listDayKeys('2027-01-11', 6);
const HOLIDAY = { id: 'holiday', range: buildDayRange(MONDAY, FRIDAY), isKeptByRoutineId: {} };
const DAY_KEYS = listDayKeys(TODAY, 15);

let device, pillsId, shiftId;
beforeEach(() => {
  device = createTestDevice();
  pillsId = addRoutine(device, { title: 'Pills', times: buildTimes('08:00') });
  shiftId = addRoutine(device, { title: 'Shift', times: buildTimes('22:00', '06:00') });
  addRoutine(device, { title: 'Work', times: buildTimes('09:00', '17:00') });
  updateItem(device, getItem(device, 'Work', WEDNESDAY), { title: 'Workshop' });
  deleteItem(device, getItem(device, 'Work', THURSDAY));
  moveItem(device, getItem(device, 'Work', FRIDAY), SATURDAY);
  saveDaysOff(device, HOLIDAY);
});

describe.each([`${TODAY}T12:00`, `${TUESDAY}T02:00`, `${TUESDAY}T18:00`])('at %s', (time) => {
  it.each([
    ['a new range', () => ({ id: 'trip', range: buildDayRange('2027-01-08', '2027-01-19') })],
    ['a shorter range', () => ({ range: buildDayRange(TUESDAY) })],
    ['a moved range', () => ({ range: buildDayRange(THURSDAY, '2027-01-19') })],
    ['switched routines', () => ({ isKeptByRoutineId: { [pillsId]: false, [shiftId]: true } })]
  ])('previews exactly what saving %s does', (_, getFields) => {
    setTime(device, `${time}:00Z`);
    const daysOff = { ...HOLIDAY, ...getFields() };
    const readPreview = createDaysOffPreview(device, daysOff);
    const preview = DAY_KEYS.map((dayKey) => readPreview(dayKey).map(formatItem));
    saveDaysOff(device, daysOff);
    expect(preview).toEqual(DAY_KEYS.map((dayKey) => readDay(device, dayKey).map(formatItem)));
  });
});
