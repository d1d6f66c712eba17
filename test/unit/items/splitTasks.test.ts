import fc from 'fast-check';

import { routinesAtom } from '@/atoms/routines';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { setItemDone } from '@/services/items/itemEdits';
import { copyDay } from '@/services/month/copyDay';
import { replanTask } from '@/services/replanning/replanEdits';
import { moveItemsToTomorrow } from '@/services/replanning/rescheduleEdits';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { getDraggedTimes } from '@/utils/dial/dragging';
import { buildItemSubject } from '@/utils/dial/dragSubjects';
import { buildTimedWhen } from '@/utils/items/itemTimes';

import { buildRepeat, buildTimes, buildWhen } from '../../support/builders';
import {
  addItem,
  addRoutine,
  createTestDevice,
  deleteItem,
  getItems,
  moveItem,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem,
  updateRoutine
} from '../../support/testDevice';

const DAY_KEYS = listDayKeys(addDays(TODAY, -3), 24);

function dragItem(device, item, mode, travelMin) {
  const times = getDraggedTimes({
    subject: buildItemSubject({ item, ringIndex: 0 }),
    mode,
    travelMin
  });
  updateItem(device, item, { when: buildTimedWhen(item.dayKey, times) });
}

const ACTIONS = {
  rename: (device, item) => updateItem(device, item, { title: `${item.title}+` }),
  edit: (device, item) =>
    updateItem(device, item, { when: buildWhen('23:30', '06:30', item.when.dayKey) }),
  drag: (device, item, { travelMin }) => dragItem(device, item, 'move', travelMin),
  resizeStart: (device, item, { travelMin }) => dragItem(device, item, 'resizeStart', travelMin),
  resizeEnd: (device, item, { travelMin }) => dragItem(device, item, 'resizeEnd', travelMin),
  tick: (device, item) => setItemDone(device, item, !item.done),
  delete: deleteItem,
  undo: undoLastEdit,
  move: (device, item) => moveItem(device, item, addDays(item.dayKey, 1)),
  moveToTomorrow: (device, item) => moveItemsToTomorrow(device, [item]),
  copy: (device, item) => copyDay(device, item.dayKey, [addDays(item.dayKey, 2)]),
  delay: (device, item) => replanTask(device, item.id, { type: 'delay', delayMin: 15 }),
  startNow: (device, item) => replanTask(device, item.id, { type: 'startNow' }),
  pause(device) {
    const [{ id, active }] = device.store.get(routinesAtom);
    updateRoutine(device, id, { active: !active });
  },
  sync: (device) => syncDevices(device)
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  deviceIndex: fc.nat(1),
  itemIndex: fc.nat(20),
  travelMin: fc.integer({ min: -180, max: 180 })
});

function describeHalves(occurrences) {
  return occurrences
    .map(({ id, title, when, done }) => JSON.stringify([id, title, when, done]))
    .sort();
}

function expectWholeNights(device) {
  const startingIds = DAY_KEYS.flatMap((dayKey) =>
    getItems(device, dayKey)
      .filter(({ when }) => when.dayKey === dayKey)
      .map(({ id }) => id)
  );
  expect(startingIds).toEqual([...new Set(startingIds)]);

  for (const dayKey of DAY_KEYS) {
    const firstHalves = getItems(device, dayKey).filter(
      ({ when, endMin }) => when.dayKey === dayKey && when.endMin > 1440 && endMin === 1440
    );
    const secondHalves = getItems(device, addDays(dayKey, 1)).filter(
      ({ when, startMin }) => when.dayKey === dayKey && startMin === 0
    );
    expect(describeHalves(secondHalves)).toEqual(describeHalves(firstHalves));
  }
}

async function expectNoSeamAlert(device) {
  await refillAlerts(device);
  const boundaries = DAY_KEYS.flatMap((dayKey) => getItems(device, dayKey)).flatMap(({ when }) =>
    [when.startMin, when.endMin].map((minute) => Date.parse(when.dayKey) + minute * 60_000)
  );
  const midnightAlerts = (await device.platform.notifier.pending()).filter(({ fireAt }) =>
    fireAt.toISOString().includes('T00:00')
  );
  expect(midnightAlerts.filter(({ fireAt }) => !boundaries.includes(fireAt.getTime()))).toEqual([]);
}

it('never leaves a lone half, a doubled one or an alert at the seam', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('06:30', '22:30', '23:40'),
      fc.array(stepArbitrary, { maxLength: 14, size: 'max' }),
      async (time, steps) => {
        const phone = createTestDevice({ now: `${TODAY}T${time}Z` });
        const devices = [
          phone,
          createTestDevice({ now: `${TODAY}T${time}Z`, cloud: phone.platform.syncStore.cloud })
        ];
        addRoutine(phone, {
          title: 'Sleep',
          times: buildTimes('23:00', '07:00'),
          repeat: buildRepeat([1, 2, 3, 4, 5, 6, 7])
        });
        addItem(phone, 'Read', '22:00', '23:00');
        for (const dayKey of [addDays(TODAY, -1), TOMORROW])
          addItem(phone, 'Shift', '19:00', '07:00', { dayKey });
        await syncDevices(...devices);

        for (const step of steps) {
          const device = devices[step.deviceIndex];
          const items = [TODAY, TOMORROW].flatMap((dayKey) => getItems(device, dayKey));
          if (items.length > 0)
            await ACTIONS[step.action](device, items[step.itemIndex % items.length], step);
        }

        await syncDevices(...devices, phone);
        devices.forEach(expectWholeNights);
        await expectNoSeamAlert(phone);
      }
    ),
    { seed: 1 }
  );
});
