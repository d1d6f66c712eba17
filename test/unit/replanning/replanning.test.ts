import fc from 'fast-check';

import { formatTime24 } from '@/i18n/localizer';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { applyItemChanges } from '@/services/items/itemEdits';
import { applyReplan, planReplan } from '@/services/replanning/replanEdits';
import { findCurrentTask, findNextItem } from '@/utils/items/dayFocus';
import { getDurationMin, isTask } from '@/utils/items/itemTimes';

import { dayItemsArbitrary } from '../../support/arbitraries';
import {
  addItem,
  addRoutine,
  createTestDevice,
  getItem,
  getItems,
  listDay,
  TODAY
} from '../../support/testDevice';

function replanTask(device, title, action) {
  const replan = planReplan(device, getItem(device, title), action);
  applyReplan(device, replan);
  return replan;
}

function createMorning(time) {
  const device = createTestDevice({ now: `${TODAY}T${time}:00Z` });
  addItem(device, 'Write', '09:00', '10:00');
  addItem(device, 'Mail', '10:00', '10:30');
  addItem(device, 'Dentist', '11:00', '12:00', { fixed: true });
  addItem(device, 'Lunch', '12:30', '13:00');
  return device;
}

describe('examples', () => {
  it.each([
    [
      'stretches the current task',
      '09:55',
      { type: 'delay', delayMin: 15 },
      ['Write 09:00-10:15', 'Mail 10:15-10:45', 'Dentist 11:00-12:00']
    ],
    [
      'slides the next task',
      '08:50',
      { type: 'delay', delayMin: 30 },
      ['Write 09:30-10:30', 'Mail 10:30-11:00', 'Dentist 11:00-12:00']
    ],
    [
      'starts the next task early',
      '08:40',
      { type: 'startNow' },
      ['Write 08:40-09:40', 'Mail 10:00-10:30', 'Dentist 11:00-12:00']
    ],
    [
      'moves a task past a fixed one',
      '09:45',
      { type: 'startNow' },
      ['Write 09:45-10:45', 'Dentist 11:00-12:00', 'Mail 12:00-12:30']
    ]
  ])('%s', (_, time, action, expected) => {
    const device = createMorning(time);
    replanTask(device, 'Write', action);
    expect(listDay(device)).toEqual([...expected, 'Lunch 12:30-13:00']);
  });

  it('leaves and names a task that would pass midnight', () => {
    const device = createTestDevice({ now: `${TODAY}T22:30:00Z` });
    addItem(device, 'Film', '21:00', '23:00');
    addItem(device, 'Read', '23:00', '23:50');
    const { unfitTasks } = replanTask(device, 'Film', { type: 'delay', delayMin: 30 });
    expect(unfitTasks.map(({ title }) => title)).toEqual(['Read']);
    expect(listDay(device)).toEqual(['Film 21:00-23:30', 'Read 23:00-23:50']);
  });
});

describe('any replan', () => {
  const actionArbitrary = fc.constantFrom(
    { type: 'startNow' },
    ...[5, 15, 30].map((delayMin) => ({ type: 'delay', delayMin }))
  );

  function assertForAllReplans(predicate) {
    fc.assert(
      fc.property(
        dayItemsArbitrary,
        fc.integer({ min: 0, max: 1439 }),
        actionArbitrary,
        (items, minuteOfDay, action) => {
          const device = createTestDevice({ now: `${TODAY}T${formatTime24(minuteOfDay)}:00Z` });
          addRoutine(device, { times: { startMin: 900, endMin: 930 } });
          applyItemChanges(
            device,
            items.map((fields) => ({ type: 'create', dayKey: TODAY, fields }))
          );

          const before = getItems(device);
          const clock = { todayKey: TODAY, minuteOfDay };
          const target =
            findCurrentTask(before, clock) ?? findNextItem(before.filter(isTask), clock);
          fc.pre(target !== undefined);
          const replan = replanTask(device, target.title, action);
          fc.pre(replan.moves.some(({ task, slot }) => task.endMin !== slot.endMin));
          predicate({ device, before, replan });
        }
      ),
      { seed: 1 }
    );
  }

  it('loses and shortens nothing', () => {
    assertForAllReplans(({ device, before }) => {
      for (const item of before)
        expect(getDurationMin(getItem(device, item.title))).toBeGreaterThanOrEqual(
          getDurationMin(item)
        );
    });
  });

  it('keeps the order of the movable tasks that fit', () => {
    assertForAllReplans(({ device, before, replan }) => {
      const unfitIds = replan.unfitTasks.map(({ id }) => id);
      const movableTasks = before.filter(
        (item) => isTask(item) && !item.fixed && !unfitIds.includes(item.id)
      );
      const starts = movableTasks.map(({ title }) => getItem(device, title).startMin);
      expect(starts).toEqual([...starts].sort((first, second) => first - second));
    });
  });

  it('moves no fixed task and no reminder', () => {
    assertForAllReplans(({ device, before }) => {
      for (const item of before.filter((candidate) => candidate.fixed || !isTask(candidate))) {
        expect(getItem(device, item.title).startMin).toBe(item.startMin);
      }
    });
  });

  it('is reversed exactly by one Undo', () => {
    assertForAllReplans(({ device, before }) => {
      undoLastEdit(device);
      expect(getItems(device)).toEqual(
        before.map((item) => ({ ...item, updatedAt: expect.any(Number) }))
      );
    });
  });
});
