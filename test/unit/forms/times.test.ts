import fc from 'fast-check';

import { formatTime24 } from '@/i18n/localizer';
import { pickRoutineChanges } from '@/utils/forms/routineChanges';

import { buildRepeat, buildTimes } from '../../support/builders';
import {
  addItem,
  createTestDevice,
  getItem,
  getItems,
  listDay,
  setTime,
  TOMORROW
} from '../../support/testDevice';
import { openItem, openNewItem, openNewRoutine } from './editorHarness';

let device;
beforeEach(() => (device = createTestDevice({ now: '2027-01-07T06:00:00Z' })));

const listBothDays = () => [listDay(device), listDay(device, TOMORROW)];

it.each([
  [{ Title: 'Run' }, 'Run 06:00-06:30'],
  [{ Title: 'Study at 4pm', End: '18:00' }, 'Study 16:00-18:00'],
  [{ End: '18:00', Title: 'Study at 4pm' }, 'Study 16:00-18:00'],
  [{ Start: '20:00', Title: 'Read 9pm 45m' }, 'Read 20:00-20:45'],
  [{ Title: 'Study till 5pm', Start: '15:00' }, 'Study 15:00-17:00'],
  [{ Title: 'Run', End: '07:45', Start: '07:00' }, 'Run 07:00-07:45'],
  [{ Title: 'Film', Start: '22:00', End: '00:00' }, 'Film 22:00-24:00'],
  [{ Title: 'Bed 11:45pm' }, 'Bed 23:45-24:00'],
  [{ Title: 'Bed 11:45pm', Start: '22:00' }, 'Bed 22:00-22:30'],
  [{ Title: 'Pills 8am', kind: 'reminder' }, 'Pills 08:00'],
  [{ Title: '• Run 7am\r\n' }, 'Run 07:00-07:30']
])('saves %j as %s', async (fields, expected) => {
  await openNewItem(device).fillFields(fields).saveForm();
  expect(listBothDays()).toEqual([[expected], []]);
});

it('rejects an end that is set before the start', async () => {
  const editor = openNewItem(device).fillFields({ Title: 'Run', Start: '07:00', End: '06:00' });
  await editor.saveForm();
  expect(await editor.readErrorKey('times')).toBe('validation.endNotAfterStart');
  expect(listDay(device)).toEqual([]);
});

it.each([
  { Title: 'Sleep 11pm-7am' },
  { Title: 'Sleep 11pm for 8 hours' },
  { Title: 'Sleep', Start: '23:00', End: '07:00', isSplitAccepted: true }
])('saves %j as one split task', async (fields) => {
  await openNewItem(device).fillFields(fields).saveForm();
  expect(listBothDays()).toEqual([['Sleep 23:00-24:00'], ['Sleep 00:00-07:00']]);
});

it('saves a split starter unchanged', async () => {
  const starter = { title: 'Sleep', times: buildTimes('23:00', '07:00'), repeat: buildRepeat([4]) };
  await openNewRoutine(device, starter).saveForm();
  expect(listBothDays()).toEqual([['Sleep 23:00-24:00'], ['Sleep 00:00-07:00']]);
});

it.each([
  [{ Start: '23:30', End: '06:30' }, [['Sleep 23:30-24:00'], ['Sleep 00:00-06:30']]],
  [{ Start: '22:00' }, [['Sleep 22:00-24:00'], ['Sleep 00:00-07:00']]],
  [{ Start: '00:30' }, [[], ['Sleep 00:30-07:00']]],
  [{ Start: '14:00', End: '15:00' }, [['Sleep 14:00-15:00'], []]]
])('applies %j to the whole of a split task', async (fields, expected) => {
  addItem(device, 'Sleep', '23:00', '07:00');
  await openItem(device, getItem(device, 'Sleep', TOMORROW))
    .fillFields(fields)
    .saveForm();
  expect(listBothDays()).toEqual(expected);
});

it('keeps the length of a stored task when its start moves', async () => {
  addItem(device, 'Run', '07:00', '07:45');
  await openItem(device, getItem(device, 'Run')).fillFields({ Start: '09:00' }).saveForm();
  expect(listDay(device)).toEqual(['Run 09:00-09:45']);
});

it.each([
  ['Tea', 'Tea 00:05-00:35'],
  ['Run 7am', 'Run 07:00-07:30'],
  ['Call tomorrow 9am', 'Call 09:00-09:30']
])('saves "%s", typed before midnight, to the new day', async (line, expected) => {
  setTime(device, '2027-01-07T23:58:00Z');
  const editor = openNewItem(device).fillFields({ Title: line });
  setTime(device, '2027-01-08T00:02:00Z');
  await editor.saveForm();
  expect(listBothDays()).toEqual([[], [expected]]);
});

it.each([
  ['02:20', 'Charts till 4am', 'Charts 02:20-04:00'],
  ['23:00', 'Break till 1am', 'Break 23:00-24:00']
])('during a shift at %s, starts "%s" now', async (time, line, expected) => {
  addItem(device, 'Shift', '00:00', '07:00');
  addItem(device, 'Shift', '19:00', '07:00');
  setTime(device, `2027-01-07T${time}:00Z`);
  await openNewItem(device).fillFields({ Title: line }).saveForm();
  expect(listDay(device)).toContain(expected);
});

it('runs "till 2" from the evening into the next morning', async () => {
  setTime(device, '2027-01-07T21:30:00Z');
  await openNewItem(device).fillFields({ Title: 'Audit till 2' }).saveForm();
  expect(listBothDays()).toEqual([['Audit 21:30-24:00'], ['Audit 00:00-02:00']]);
});

it('carries over to the routine only the edge of an instance that was changed', () => {
  addItem(device, 'Shift', '18:00', '07:00');
  const editor = openItem(device, getItem(device, 'Shift'));
  const values = editor.fillFields({ End: '07:30' }).getValues();
  expect(pickRoutineChanges(editor.initialDraft, values, buildTimes('19:00', '07:00'))).toEqual({
    times: buildTimes('19:00', '07:30')
  });
});

it('saves the times that it shows, or shows an error, after any input', async () => {
  const time = fc.integer({ min: 0, max: 1439 }).map(formatTime24);
  const step = fc.oneof(
    fc.record({ Start: time }),
    fc.record({ End: time }),
    fc.tuple(time, time).map(([start, end]) => ({ Title: `Work ${start}-${end}` })),
    fc.constantFrom({ isSplitAccepted: true }, { endRule: { durationMin: 120 } })
  );
  const property = fc.asyncProperty(fc.array(step, { maxLength: 5 }), async (steps) => {
    device = createTestDevice({ now: '2027-01-07T06:00:00Z' });
    const editor = openNewItem(device).fillFields({ Title: 'Work' });
    steps.forEach((fields) => editor.fillFields(fields));
    const { dayKey, times } = editor.getValues();
    const expected = (await editor.readErrorKey('times')) ? [] : [{ dayKey, ...times }];
    await editor.saveForm();
    expect(getItems(device, dayKey).map(({ when }) => when)).toEqual(expected);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
