import fc from 'fast-check';

import { CENTER_RADIUS } from '@/lib/constants/dial';
import { layOutDial } from '@/utils/dial/dialLayout';
import { getTitleFontSizes } from '@/utils/dial/fontSizes';
import { getShapeCenter } from '@/utils/dial/shapeGeometry';

import { dayItemsArbitrary } from '../../support/arbitraries';
import { buildItem, parseTime } from '../../support/builders';

const DAY_KEY = '2027-01-07';
const LONGEST_TITLES = [
  'Team meeting',
  'Appointments',
  'Morning walk',
  'Hausaufgaben',
  'Pick up kids'
];
const ORDINARY_TITLES = [
  ...LONGEST_TITLES,
  'Gym',
  'Lunch',
  'Breakfast',
  'Déjeuner',
  '保育園お迎え'
];
const UNUSUAL_TITLES = [
  'W'.repeat(60),
  'Quarterly planning with the whole team',
  '🏃‍♀️',
  'اجتماع',
  'クライアントとの打ち合わせ'
];

const buildTimedItem = (title, startMin, endMin) =>
  buildItem(title, '00:00', undefined, { when: { dayKey: DAY_KEY, startMin, endMin } });

// No overlaps, and no more than three starts in any 90 minutes.
function buildOrdinaryDay([firstMin, rows]) {
  const items = [];
  let freeMin = firstMin;
  for (const [title, gapMin, durationMin] of rows) {
    const startMin = Math.max(freeMin + gapMin, (items.at(-3)?.startMin ?? -90) + 90);
    items.push(buildTimedItem(title, startMin, durationMin && startMin + durationMin));
    freeMin = startMin + (durationMin ?? 5);
  }
  return items;
}

const buildOrdinaryDayArbitrary = (titles) =>
  fc
    .tuple(
      fc.constantFrom(0, 180, 360, 540),
      fc.array(
        fc.tuple(
          fc.constantFrom(...titles),
          fc.constantFrom(0, 0, 0, 5, 30),
          fc.constantFrom(null, 5, 15, 30, 30, 60, 150)
        ),
        { minLength: 20, maxLength: 20 }
      )
    )
    .map(buildOrdinaryDay)
    .filter((items) => items.at(-1).startMin < 1440);

const anyLayoutArbitrary = fc
  .tuple(
    dayItemsArbitrary,
    fc.array(fc.constantFrom(...ORDINARY_TITLES, ...UNUSUAL_TITLES), {
      minLength: 25,
      maxLength: 25
    }),
    fc.constantFrom(0.5, 0.75, 1, 2),
    fc.constantFrom(1, 2)
  )
  .map(([items, titles, scale, fontScale]) =>
    layOutEntries(
      items.map((item, index) => ({ ...item, title: titles[index] })),
      scale,
      fontScale
    )
  );

function layOutEntries(items, scale = 1, fontScale = 1) {
  const clock = { todayKey: DAY_KEY, minuteOfDay: parseTime('10:42') };
  return layOutDial(items, clock, getTitleFontSizes(scale, fontScale)).entries;
}

const listTitleLayouts = (entries) => entries.flatMap(({ titleLayout }) => titleLayout ?? []);
const layOutTitle = (...itemArguments) =>
  layOutEntries([buildItem(...itemArguments)])[0].titleLayout;
const assertForAllLayouts = (predicate) =>
  fc.assert(fc.property(anyLayoutArbitrary, predicate), { seed: 1, numRuns: 200 });

// Returns the offset of `point` along a title's baseline and across it.
function projectPoint({ center, rotation }, point) {
  const [x, y] = [point.x - center.x, point.y - center.y];
  const [cos, sin] = [Math.cos(rotation), Math.sin(rotation)];
  return [Math.abs(x * cos + y * sin), Math.abs(y * cos - x * sin)];
}

function measureDistance(title, point) {
  const [along, across] = projectPoint(title, point);
  return Math.hypot(Math.max(along - title.width / 2, 0), Math.max(across - title.height / 2, 0));
}

function hasSeparatingAxis(title, other) {
  const [along, across] = projectPoint(title, other.center);
  const angle = other.rotation - title.rotation;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  return (
    2 * along > title.width + other.width * cos + other.height * sin ||
    2 * across > title.height + other.width * sin + other.height * cos
  );
}

it.each([
  ['mixed', ORDINARY_TITLES],
  ['12-letter', LONGEST_TITLES]
])('keeps 20 %s titles whole at 11 points or more', (_, titles) => {
  fc.assert(
    fc.property(buildOrdinaryDayArbitrary(titles), (items) => {
      const legibleTitles = listTitleLayouts(layOutEntries(items)).filter(
        ({ fontSize }) => fontSize >= 11
      );
      expect(legibleTitles.map(({ text }) => text)).toEqual(items.map(({ title }) => title));
    }),
    { seed: 1, numRuns: 300 }
  );
});

it('keeps titles apart', () => {
  assertForAllLayouts((entries) =>
    listTitleLayouts(entries).every((title, index, titles) =>
      titles
        .slice(index + 1)
        .every((other) => hasSeparatingAxis(title, other) || hasSeparatingAxis(other, title))
    )
  );
});

it('keeps titles out of the center', () => {
  assertForAllLayouts((entries) =>
    listTitleLayouts(entries).every(
      (title) => measureDistance(title, { x: 0, y: 0 }) > CENTER_RADIUS
    )
  );
});

it('keeps titles off the shapes', () => {
  assertForAllLayouts((entries) =>
    listTitleLayouts(entries).every((title) =>
      entries.every((entry) => measureDistance(title, getShapeCenter(entry)) > 0)
    )
  );
});

it('turns no title upside down', () => {
  assertForAllLayouts((entries) =>
    listTitleLayouts(entries).every(({ rotation }) => Math.abs(rotation) <= Math.PI / 2)
  );
});

it('lays a title level in a wide wedge', () => {
  expect(layOutTitle('Sleep', '00:00', '07:00').rotation).toBe(0);
});

it('runs a title along the radius of a narrow wedge', () => {
  expect(layOutTitle('Call', '08:45', '09:15').rotation).toBeCloseTo(Math.PI / 4);
});

it.each([
  ['Pick up kids from school', 'Pick up kids from school', 2],
  ['クライアントと打ち合わせ', 'クライアントと打ち合わせ', 2],
  ['Mitarbeitergespräch', 'Mitarbeiterge…', 1]
])('draws %s as %s on %i lines', (title, text, lineCount) => {
  expect(layOutTitle(title, '09:00', '09:30')).toMatchObject({ text, lineCount });
});

it('prefers the due, current and nearest upcoming titles of a crowded day', () => {
  const tasks = Array.from({ length: 60 }, (_, index) =>
    buildTimedItem(`Task ${index}`, 540 + 5 * index, 545 + 5 * index)
  );
  const entries = layOutEntries([...tasks, buildItem('Meds', '10:00')]);
  const titles = listTitleLayouts(entries).map(({ text }) => text);
  expect(titles).toEqual(expect.arrayContaining(['Meds', 'Task 20', 'Task 21', 'Task 22']));
});

it('keeps a past title that only lies near a crowded hour', () => {
  const tasks = Array.from({ length: 24 }, (_, index) =>
    buildTimedItem(`Task ${index}`, 645 + 5 * index, 650 + 5 * index)
  );
  const [{ titleLayout }] = layOutEntries([buildItem('Gym', '08:00', '08:30'), ...tasks]);
  expect(titleLayout?.text).toBe('Gym');
});
