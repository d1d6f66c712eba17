import { createTestDevice, getItems } from '../../support/testDevice';
import { openNewItem } from './editorHarness';

let device;
let editor;

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice({ now: '2027-01-07T06:00:00Z' });
  editor = openNewItem(device);
});
afterEach(() => jest.useRealTimers());

/** Returns the type of the reading after each keystroke, without repetitions. */
function typeLine(line) {
  const readingTypes = [...line].map((_, index) => {
    editor.setText(line.slice(0, index + 1));
    return editor.getValues().reading.type;
  });
  return readingTypes.filter((type, index) => type !== readingTypes[index - 1]);
}

it.each([
  'Dentist tomorrow at 2:30pm for 45 min',
  'Gym mon wed fri 6-7pm',
  'Meds every day 8am',
  'Work 9am to 5pm',
  'Call friday 10:15'
])('keeps a reading once it has one while %j is typed', (line) => {
  expect(typeLine(line)).toEqual(['plainText', 'line']);
});

it('drops the reading of a half-typed line after a pause', () => {
  typeLine('Run 7am 4');
  jest.advanceTimersByTime(600);
  expect(editor.getValues()).toMatchObject({ title: 'Run 7am 4', reading: { type: 'plainText' } });
});

it('saves a half-typed line whole, as its title', async () => {
  typeLine('Run 7am 4');
  await editor.saveForm();
  expect(getItems(device).map(({ title }) => title)).toEqual(['Run 7am 4']);
});

it('drops the reading at once when its time is deleted', () => {
  typeLine('Run 7am');
  editor.setText('Run 7a');
  expect(editor.getValues().reading.type).toBe('plainText');
});
