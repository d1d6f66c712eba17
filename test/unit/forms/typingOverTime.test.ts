import { createTestDevice, listDay, setTime, TODAY, TOMORROW } from '../../support/testDevice';
import { openNewItem } from './editorHarness';

const DAY_AFTER_TOMORROW = '2027-01-09';

let device;
let editor;
beforeEach(() => {
  device = createTestDevice({ now: `${TODAY}T06:00:00Z` });
  editor = openNewItem(device);
});

/** Appends `text` to the title one character at a time, at `time` on `dayKey`. */
function typeText(dayKey, time, text) {
  setTime(device, `${dayKey}T${time}:00Z`);
  for (const character of text) editor.setText(editor.getValues().text + character);
}

it.each([
  ['Meds tomorrow 6am', ' bay A', 'Meds bay A 06:00-06:30'],
  ['Meds tomorrow', ' 6am', 'Meds 06:00-06:30'],
  ['Run tomorrow 6am', ' 5k', 'Run 5k 06:00-06:30'],
  ['Obs in 30 min', ' bay A', 'Obs bay A 00:29-00:59'],
  ['Call at 3', ' with Sam', 'Call with Sam 15:00-15:30'],
  ['Toast at midnight', ' with Sam', 'Toast with Sam 00:00-00:30']
])('keeps the meaning of %j when %j follows after midnight', async (line, addition, expected) => {
  typeText(TODAY, '23:59', line);
  typeText(TOMORROW, '00:01', addition);
  await editor.saveForm();
  expect(listDay(device, TOMORROW)).toEqual([expected]);
});

it('reads a day that is added to a time against the current clock', () => {
  typeText(TODAY, '22:00', 'Meds 6am');
  typeText(TOMORROW, '09:00', ' tomorrow');
  expect(editor.getValues().dayKey).toBe(DAY_AFTER_TOMORROW);
});

it('reads a day that is deleted and typed again against the current clock', () => {
  typeText(TODAY, '23:59', 'Meds tomorrow');
  editor.setText('Meds');
  typeText(TOMORROW, '00:01', ' tomorrow');
  expect(editor.getValues().dayKey).toBe(DAY_AFTER_TOMORROW);
});

it('counts the delay of each line from when it was typed', async () => {
  typeText(TODAY, '10:00', 'Tea in 20 min\nCall');
  typeText(TODAY, '10:15', ' in 45 min');
  await editor.saveForm();
  expect(listDay(device)).toEqual(['Tea 10:20-10:50', 'Call 11:00-11:30']);
});
