import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { applyAlertResponse } from '@/services/alerts/alertResponses';
import { setItemDone } from '@/services/items/itemEdits';
import { getLocalId } from '@/utils/items/itemIds';

import {
  createDeviceWithoutSummary,
  getAlerts,
  listAlerts,
  restartWithUnreadEvent
} from '../../support/alertHelpers';
import { buildWhen } from '../../support/builders';
import {
  addItem,
  deleteItem,
  getItem,
  listDay,
  restartDevice,
  setTime,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

let device;
beforeEach(() => {
  device = createDeviceWithoutSummary();
});

/** Moves the clock to the alert with `title`. Returns a function that presses one of its actions. */
async function deliverAlert(title) {
  const { fireAt, payload } = (await getAlerts(device)).find((alert) => alert.title === title);
  setTime(device, fireAt.toISOString());
  return (action) => applyAlertResponse(device, { action, payload });
}

async function listDelivered() {
  await getAlerts(device);
  return (await device.platform.notifier.listDelivered()).map(({ title }) => title);
}

it.each([
  ['a tap', { action: 'open' }, TOMORROW],
  ['an action in the background', { action: 'done', isBackground: true }, TODAY]
])('shows the right day after %s', async (_, response, expected) => {
  await applyAlertResponse(device, { ...response, payload: { dayKey: TOMORROW } });
  expect(device.store.get(selectedDayKeyAtom)).toBe(expected);
});

it('ticks an item from an alert that version 1 scheduled', async () => {
  addItem(device, 'Run', '10:00', '11:00');
  const payload = { dayKey: TODAY, itemId: getLocalId(getItem(device, 'Run').id) };
  await applyAlertResponse(device, { action: 'done', payload });
  expect(getItem(device, 'Run').done).toBe(true);
});

it('gives 10 more minutes, not 70, when the clocks are about to go back', async () => {
  device = createDeviceWithoutSummary({ now: '2027-10-30T23:30:00Z', zone: 'Europe/London' });
  addItem(device, 'Break', '01:25', '01:55', { dayKey: '2027-10-31' });
  const pressAction = await deliverAlert('Break ended');
  await pressAction('extend');
  const fireTimes = (await getAlerts(device)).map(({ fireAt }) => fireAt.toISOString());
  expect(fireTimes).toEqual(['2027-10-31T01:05:00.000Z']);
});

describe("a task's end alert", () => {
  beforeEach(() => void addItem(device, 'Run', '10:00', '11:00'));

  it('extends the task that ended, and moves the next', async () => {
    addItem(device, 'Shower', '11:00', '11:15');
    await (
      await deliverAlert('Run ended. Next: Shower')
    )('extend');
    expect(listDay(device)).toEqual(['Run 10:00-11:10', 'Shower 11:10-11:25']);
  });

  it('extends once when the response arrives again after a restart', async () => {
    const pressAction = await deliverAlert('Run ended');
    await pressAction('extend');
    restartDevice(device);
    await pressAction('extend');
    expect(listDay(device)).toEqual(['Run 10:00-11:10']);
  });

  it('rings again when a fixed task leaves no room', async () => {
    addItem(device, 'Dentist', '11:00', '12:00', { fixed: true, alerts: false });
    await (
      await deliverAlert('Run ended')
    )('extend');
    expect(await listAlerts(device)).toEqual(['01-07T11:10 Run ended']);
  });

  it('stops at a calendar event when the action starts the process', async () => {
    const pressAction = await deliverAlert('Run ended');
    await restartWithUnreadEvent(device, 'Board meeting', '11:05', '12:00');
    await pressAction('extend');
    expect(listDay(device)[0]).toBe('Run 10:00-11:05');
  });

  it('moves nothing and rings again when it is answered hours later', async () => {
    addItem(device, 'Shift', '19:00', '07:00');
    addItem(device, 'Sleep', '08:30', '15:00', { dayKey: TOMORROW, alerts: false });
    const pressAction = await deliverAlert('Shift ended');
    setTime(device, `${TOMORROW}T14:00:00Z`);
    await pressAction('extend');
    expect([listDay(device, TOMORROW), await listAlerts(device)]).toEqual([
      ['Shift 00:00-07:00', 'Sleep 08:30-15:00'],
      ['01-08T14:10 Shift ended']
    ]);
  });

  it('extends a split task from its morning', async () => {
    addItem(device, 'Sleep', '23:00', '07:00');
    await (
      await deliverAlert('Sleep ended')
    )('extend');
    expect(await listAlerts(device)).toEqual(['01-08T07:10 Sleep ended']);
  });
});

describe("a reminder's alert at 23:55", () => {
  const getMeds = () => getItem(device, 'Meds');
  let pressAction;
  beforeEach(async () => {
    addItem(device, 'Meds', '23:55');
    pressAction = await deliverAlert('Meds');
  });

  it('rings again in 10 minutes, across a restart and midnight, without moving', async () => {
    await pressAction('extend');
    restartDevice(device);
    setTime(device, `${TOMORROW}T00:01:00Z`);
    expect([await listAlerts(device), listDay(device)]).toEqual([
      ['01-08T00:05 Meds'],
      ['Meds 23:55']
    ]);
  });

  it('can be snoozed a second time', async () => {
    await pressAction('extend');
    await (
      await deliverAlert('Meds')
    )('extend');
    expect(await listAlerts(device)).toEqual(['01-08T00:15 Meds']);
  });

  it.each([
    ['ticked', () => setItemDone(device, getMeds(), true)],
    ['deleted', () => deleteItem(device, getMeds())],
    ['moved', () => updateItem(device, getMeds(), { when: buildWhen('20:00') })]
  ])('does not ring again once the reminder is %s', async (_, applyChange) => {
    await pressAction('extend');
    await applyChange();
    expect(await listAlerts(device)).toEqual([]);
  });

  it('stays while it is unanswered', async () => {
    expect(await listDelivered()).toEqual(['Meds']);
  });

  it.each([
    ['a tick in the app', () => setItemDone(device, getMeds(), true)],
    ['a deletion', () => deleteItem(device, getMeds())],
    ['Done', () => pressAction('done')],
    ['10 more minutes', () => pressAction('extend')]
  ])('is removed by %s', async (_, applyChange) => {
    await applyChange();
    expect(await listDelivered()).toEqual([]);
  });

  it('stays when its Done could not be saved', async () => {
    device.platform.keyValueStore.shouldFailWrites = true;
    await pressAction('done');
    expect(await listDelivered()).toEqual(['Meds']);
  });
});
