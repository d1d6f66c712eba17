import fc from 'fast-check';

import { todayKeyAtom } from '@/atoms/clock';
import { addDays, getWeekday, listDayKeys } from '@/utils/dayKeys';

import { buildRepeat, buildTimes } from '../../support/builders';
import {
  addRoutine,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItems,
  restartDevice,
  TODAY,
  updateItem,
  updateRoutine
} from '../../support/testDevice';

const dayOffsetArbitrary = fc.integer({ min: 0, max: 30 });
const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant('wait'), dayCount: fc.integer({ min: 1, max: 40 }) }),
  fc.record({ type: fc.constantFrom('editDay', 'deleteDay'), dayOffset: dayOffsetArbitrary }),
  fc.record({
    type: fc.constant('editRoutine'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    shouldApply: fc.boolean()
  }),
  fc.record({ type: fc.constant('toggleActive') })
);

/** The specification read literally: instances are stored, and "apply" rewrites the changed fields. */
function createReferenceModel(routine) {
  const titlesByDay = new Map();
  const fieldsByDay = new Map();
  const detachedDayKeys = new Set();
  let horizonDayKey = addDays(TODAY, -1);

  function fillDay(dayKey, fields) {
    fieldsByDay.set(dayKey, { ...fieldsByDay.get(dayKey), ...fields });
    if (detachedDayKeys.has(dayKey)) return;
    const { active, weekdays, title } = fieldsByDay.get(dayKey);
    titlesByDay.set(dayKey, active && weekdays.includes(getWeekday(dayKey)) ? [title] : []);
  }

  return {
    titlesByDay,
    extendHorizon(todayKey) {
      while (horizonDayKey < addDays(todayKey, 30))
        fillDay((horizonDayKey = addDays(horizonDayKey, 1)), routine);
    },
    getWeekdays: (dayKey) => fieldsByDay.get(dayKey).weekdays,
    applyToUpcoming: (todayKey, fields) =>
      listDayKeys(todayKey, 31).forEach((dayKey) => fillDay(dayKey, fields)),
    detachDay(dayKey, titles) {
      detachedDayKeys.add(dayKey);
      titlesByDay.set(dayKey, titles);
    }
  };
}

it('matches a stored-instance model after random edits over random days', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), (steps) => {
      // The instance starts at 18:00 and every step is at 10:30, so today's has never started.
      const routine = { title: 'Walk', weekdays: [1, 2, 3, 4, 5], active: true };
      const device = createTestDevice();
      const routineId = addRoutine(device, { title: 'Walk', times: buildTimes('18:00', '18:30') });
      const model = createReferenceModel(routine);
      model.extendHorizon(TODAY);

      for (const [stepIndex, step] of steps.entries()) {
        const todayKey = device.store.get(todayKeyAtom);
        const title = `Step ${stepIndex}`;
        const [item] = getItems(device, addDays(todayKey, step.dayOffset ?? 0));

        if (step.type === 'wait') {
          advanceDays(device, step.dayCount);
          restartDevice(device);
          model.extendHorizon(addDays(todayKey, step.dayCount));
        } else if (step.type === 'editRoutine' || step.type === 'toggleActive') {
          const fields =
            step.type === 'editRoutine'
              ? { title, weekdays: step.weekdays }
              : { active: !routine.active };
          const { weekdays, ...otherFields } = fields;
          updateRoutine(
            device,
            routineId,
            { ...otherFields, ...(weekdays && { repeat: buildRepeat(weekdays) }) },
            step.shouldApply ?? false
          );
          Object.assign(routine, fields);
          if (step.shouldApply || step.type === 'toggleActive')
            model.applyToUpcoming(todayKey, fields);
          else if (String(weekdays) === String(model.getWeekdays(addDays(todayKey, 1))))
            model.applyToUpcoming(todayKey, { weekdays });
        } else if (item && step.type === 'editDay') {
          updateItem(device, item, { title });
          model.detachDay(item.dayKey, [title]);
        } else if (item) {
          deleteItem(device, item);
          model.detachDay(item.dayKey, []);
        }
      }

      const actual = [...model.titlesByDay.keys()].map((dayKey) => [
        dayKey,
        getItems(device, dayKey).map(({ title }) => title)
      ]);
      expect(actual).toEqual([...model.titlesByDay]);
    }),
    { seed: 1 }
  );
});
