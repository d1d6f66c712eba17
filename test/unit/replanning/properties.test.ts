import fc from 'fast-check';

import { noticeAtom } from '@/atoms/notice';
import { formatTime24 } from '@/i18n/localizer';
import { EEditResult } from '@/lib/enums/EEditResult';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { replanTask } from '@/services/replanning/replanEdits';
import { listDayKeys } from '@/utils/dayKeys';
import { getDurationMin, isSecondHalf, isSplit, isTask, shiftTimes } from '@/utils/items/itemTimes';
import { doSlotsOverlap } from '@/utils/replanning/timeline';

import { timesArbitrary } from '../../support/arbitraries';
import { addItem, addRoutine, getItems, TODAY } from '../../support/testDevice';
import { createDay, setMeeting } from './support';

const DAY_KEYS = listDayKeys('2027-01-06', 5);
const SAMPLE_COUNT = 300;

const rarelyTrueArbitrary = fc.constantFrom(false, false, false, true);
const nightArbitrary = fc.record({
  startMin: fc.integer({ min: 1200, max: 1439 }),
  endMin: fc.integer({ min: 1445, max: 2000 })
});
const itemArbitrary = fc.record({
  dayKey: fc.constantFrom(TODAY, TODAY, ...DAY_KEYS.slice(0, 3)),
  times: fc.oneof(
    { arbitrary: timesArbitrary, weight: 6 },
    { arbitrary: nightArbitrary, weight: 1 }
  ),
  fixed: rarelyTrueArbitrary,
  done: rarelyTrueArbitrary
});
const scenarioArbitrary = fc.record({
  items: fc.array(itemArbitrary, { maxLength: 20, size: 'max' }),
  nowMin: fc.integer({ min: 0, max: 1439 }),
  targetIndex: fc.nat(),
  action: fc.constantFrom(
    { type: 'startNow' },
    ...[5, 30].map((delayMin) => ({ type: 'delay', delayMin }))
  )
});

/** Lists every item once, with its whole times on one axis. */
function listWholeItems(device) {
  return DAY_KEYS.flatMap((dayKey, dayIndex) =>
    getItems(device, dayKey)
      .filter((item) => !isSecondHalf(item))
      .map((item) => ({ ...item, ...shiftTimes(item.when, dayIndex * 1440), updatedAt: 0 }))
  );
}

function runScenario({ items, nowMin, targetIndex, action }) {
  const device = createDay(formatTime24(nowMin));
  addRoutine(device, { times: { startMin: 900, endMin: 930 } });
  setMeeting(device, '11:00', '11:45');
  for (const [index, { dayKey, times, ...fields }] of items.entries())
    addItem(device, `Item ${index}`, '00:00', undefined, {
      dayKey,
      when: { dayKey, ...times },
      ...fields
    });
  device.store.set(noticeAtom, null);

  const tasks = getItems(device).filter((item) => isTask(item) && item.isEditable && !item.done);
  const targetId = tasks[targetIndex % tasks.length].id;
  const before = listWholeItems(device);
  const { result, unfitTasks } = replanTask(device, targetId, action);
  const after = listWholeItems(device);
  undoLastEdit(device);

  const pairs = before.map((item) => [item, after.find(({ id }) => id === item.id)]);
  const unfitIds = unfitTasks.map(({ id }) => id);
  return {
    nowMin: 1440 + nowMin,
    action,
    targetId,
    result,
    unfitIds,
    before,
    after,
    pairs,
    undone: listWholeItems(device)
  };
}

describe('any replan', () => {
  const runs = fc.sample(scenarioArbitrary, { seed: 1, numRuns: SAMPLE_COUNT }).map(runScenario);
  const allPairs = runs.flatMap(({ pairs }) => pairs);

  it('is sampled mostly from cases that move something', () => {
    const savedRuns = runs.filter(({ result }) => result === EEditResult.SAVED);
    expect(savedRuns.length).toBeGreaterThan(SAMPLE_COUNT / 2);
  });

  it('is never rejected as invalid', () => {
    expect(runs.map(({ result }) => result)).not.toContain(EEditResult.INVALID);
  });

  it('loses and doubles nothing', () => {
    const listIds = (items) => items.map(({ id }) => id).sort();
    for (const { before, after } of runs) expect(listIds(after)).toEqual(listIds(before));
  });

  it('moves nothing onto a fixed item', () => {
    for (const { pairs } of runs) {
      const taskPairs = pairs.filter(([item]) => isTask(item) && !item.done);
      for (const [fixedTask] of taskPairs.filter(([item]) => item.fixed)) {
        const newOverlaps = taskPairs.filter(
          ([before, after]) =>
            !doSlotsOverlap(before, fixedTask) && doSlotsOverlap(after, fixedTask)
        );
        expect(newOverlaps).toEqual([]);
      }
    }
  });

  it('moves no fixed task, ticked task or reminder', () => {
    for (const [before, after] of allPairs.filter(
      ([item]) => item.fixed || item.done || !isTask(item)
    ))
      expect(after.startMin).toBe(before.startMin);
  });

  it('keeps an ordinary task whole and on its day', () => {
    for (const [before, after] of allPairs.filter(([item]) => !isSplit(item.when))) {
      expect(after.dayKey).toBe(before.dayKey);
      expect(getDurationMin(after)).toBeGreaterThanOrEqual(getDurationMin(before));
    }
  });

  it('splits no task but a target that has started', () => {
    for (const { pairs, targetId, nowMin } of runs) {
      const otherSplitPairs = pairs
        .filter(([before, after]) => !isSplit(before.when) && isSplit(after.when))
        .filter(([{ id, startMin }]) => id !== targetId || startMin > nowMin);
      expect(otherSplitPairs).toEqual([]);
    }
  });

  it('keeps the order of the movable tasks that are still to do', () => {
    for (const { pairs, unfitIds, action, targetId, nowMin } of runs) {
      const starts = pairs
        .filter(
          ([{ id }]) => !unfitIds.includes(id) && (action.type === 'delay' || id !== targetId)
        )
        .filter(
          ([, after]) => isTask(after) && !after.fixed && !after.done && after.endMin > nowMin
        )
        .map(([, after]) => after.startMin);
      expect(starts).toEqual([...starts].sort((first, second) => first - second));
    }
  });

  it('is reversed exactly by one Undo', () => {
    for (const { before, undone } of runs) expect(undone).toEqual(before);
  });
});
