import { clockAtom } from '@/atoms/clock';
import { getOpenUntimedIdsAtom } from '@/atoms/days';
import { localizerAtom } from '@/atoms/locale';
import { noticeAtom } from '@/atoms/notice';
import { routinesAtom } from '@/atoms/routines';
import { LANGUAGES } from '@/lib/constants/languages';
import { findItem } from '@/services/days';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { updateSettings } from '@/services/edits/settingEdits';
import { saveDaysOff } from '@/services/routines/daysOffEdits';
import { describeSchedule, hasTypedTimePassed } from '@/utils/forms/describeDraft';

import {
  addItem,
  createTestDevice,
  listDay,
  setTime,
  TODAY,
  TOMORROW
} from '../../support/testDevice';
import { openNewItem, openNewRoutine, saveLines } from './editorHarness';

let device;
beforeEach(() => (device = createTestDevice({ now: '2027-01-07T06:00:00Z' })));

const listUntimedTitles = (dayKey) =>
  device.store.get(getOpenUntimedIdsAtom(dayKey)).map((id) => findItem(device, id).title);
const readLine = (line) => openNewItem(device).fillFields({ Title: line }).getValues();

it('makes a line with a day and no time untimed', async () => {
  await saveLines(device, 'Call bank tomorrow');
  expect([TODAY, TOMORROW].map(listUntimedTitles)).toEqual([[], ['Call bank']]);
});

it('keeps such a line a task when Task is chosen by hand', async () => {
  await openNewItem(device).fillFields({ Title: 'Call bank tomorrow', kind: 'task' }).saveForm();
  expect(listDay(device, TOMORROW)).toEqual(['Call bank 09:00-09:30']);
});

it('keeps a time in the title of an untimed item', async () => {
  await openNewItem(device).fillFields({ kind: 'anytime', Title: 'Book table 8pm' }).saveForm();
  expect(listUntimedTitles(TODAY)).toEqual(['Book table 8pm']);
});

it('names the next day of a routine that is created during days off', async () => {
  const range = { firstDayKey: TODAY, lastDayKey: '2027-01-10' };
  saveDaysOff(device, { id: 'holiday', range, isKeptByRoutineId: {} });
  await saveLines(device, 'Call home every day 7pm');
  expect(device.store.get(noticeAtom).text).toMatch(/^Routine saved · Next: Mon,? 11 Jan$/);
});

it.each([openNewItem, openNewRoutine])(
  'creates one routine from a typed repeat: %p',
  async (openEditor) => {
    await openEditor(device).fillFields({ Title: 'Meds every day 8am' }).saveForm();
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([
      ['Meds 08:00-08:30'],
      ['Meds 08:00-08:30']
    ]);
  }
);

it('repeats one typed weekday in the routine editor', async () => {
  await openNewRoutine(device).fillFields({ Title: 'Choir monday 7pm' }).saveForm();
  expect(device.store.get(routinesAtom)).toMatchObject([
    { title: 'Choir', repeat: { weekdays: [1] } }
  ]);
});

it.each(LANGUAGES)('reads the example of the routine editor in %s', (language) => {
  updateSettings(device, { language });
  const [, line] = /[“„«「](.+)[”“»」]/.exec(
    device.store.get(localizerAtom).getText('item.routineExample')
  );
  const { reading } = openNewRoutine(device).fillFields({ Title: line }).getValues();
  expect(reading.entry).toMatchObject({ startMin: 1080, repeat: { type: 'weekly' } });
});

it.each([
  ['Run 7am', true],
  ['Work 9am-5pm', false],
  ['Run tomorrow 7am', false],
  ['Run every day 7am', false]
])('tells at 15:00 whether "%s" has passed', (line, expected) => {
  setTime(device, '2027-01-07T15:00:00Z');
  expect(hasTypedTimePassed(readLine(line), device.store.get(clockAtom))).toBe(expected);
});

it.each([
  ['Exam 3 March 9am', false],
  ['Exam 3 March 2028 9am', true]
])('gives the year of "%s" only if it is another one', (line, expected) => {
  const summary = describeSchedule(readLine(line), TODAY, device.store.get(localizerAtom));
  expect(/20\d\d/.test(summary)).toBe(expected);
});

describe('several lines', () => {
  const buildLines = (lineCount) => Array(lineCount).fill('Errand').join('\n');

  it('places a line with only a length after the one before it', async () => {
    await saveLines(device, 'Run 7-7:45am\nShower 15 min\nEmails\nRead 20 min');
    expect(listDay(device)).toEqual([
      'Emails 06:00-06:30',
      'Read 06:30-06:50',
      'Run 07:00-07:45',
      'Shower 07:45-08:00'
    ]);
  });

  it('puts a line with no time into a free gap', async () => {
    addItem(device, 'Work', '06:30', '12:00');
    await saveLines(device, 'Tea\nEmails');
    expect(listDay(device)).toEqual(['Tea 06:00-06:30', 'Work 06:30-12:00', 'Emails 12:00-12:30']);
  });

  it('makes untimed what the day cannot hold', async () => {
    await saveLines(device, buildLines(50));
    expect([listDay(device).length, listUntimedTitles(TODAY).length]).toEqual([36, 14]);
  });

  it('keeps a line without a time off a later line that has one', async () => {
    setTime(device, `${TODAY}T08:00:00Z`);
    await saveLines(device, 'Book flights\nCall bank 8am');
    expect(listDay(device)).toEqual(['Call bank 08:00-08:30', 'Book flights 08:30-09:00']);
  });

  it('places lines with only a length around what the day has', async () => {
    addItem(device, 'Stand-up', '09:30', '09:45');
    await saveLines(device, 'Inbox 9am\nReview 45 min\nWrite 1h');
    expect(listDay(device).slice(2)).toEqual(['Review 09:45-10:30', 'Write 10:30-11:30']);
  });

  it('reverts items and routines with one Undo', async () => {
    await saveLines(device, 'Run 7am\nMeds every day 8am\nCall bank tomorrow');
    expect(listDay(device)).toHaveLength(2);
    undoLastEdit(device);
    expect([listDay(device), listUntimedTitles(TOMORROW)]).toEqual([[], []]);
  });

  it.each([
    ['validation.tooManyLines', buildLines(51)],
    ['validation.invalidLines', `Run 7am\n${'x'.repeat(61)}`]
  ])('saves nothing with %s', async (expected, text) => {
    const editor = openNewItem(device).fillFields({ Title: text });
    await editor.saveForm();
    expect([await editor.readErrorKey('text'), listDay(device)]).toEqual([expected, []]);
  });
});
