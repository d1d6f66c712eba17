import { applyAlertResponse } from '@/services/alerts/alertResponses';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { copyDay } from '@/services/month/copyDay';
import { createSleepRoutine } from '@/services/onboarding/sleepRoutine';
import { dismissItems, markItemsDone } from '@/services/replanning/leftoverEdits';
import { replanTask } from '@/services/replanning/replanEdits';
import {
  fitItemsIn,
  makeItemsAnytime,
  moveItemsToTomorrow
} from '@/services/replanning/rescheduleEdits';
import { readAllEntries } from '@/storage/buckets';

import { addItem, advanceDays, createTestDevice, getItem } from '../../support/testDevice';

const DAY_KEY = '2027-01-11';

function respondToAlert(device, { id }, action) {
  return applyAlertResponse(device, { action, payload: { dayKey: DAY_KEY, itemId: id } });
}

it.each([
  ['a tick', (device, item) => markItemsDone(device, [item])],
  ['Let go', (device, item) => dismissItems(device, [item])],
  ['Fit in', (device, item) => fitItemsIn(device, [item])],
  ['Make Anytime', (device, item) => makeItemsAnytime(device, [item])],
  ['Move to tomorrow', (device, item) => moveItemsToTomorrow(device, [item])],
  ['Start now', (device, item) => replanTask(device, item.id, { type: 'startNow' })],
  ['Done on an alert', (device, item) => respondToAlert(device, item, 'done')],
  ['more minutes on an alert', (device, item) => respondToAlert(device, item, 'extend')],
  ['a copy', (device) => copyDay(device, DAY_KEY, ['2027-01-12'])],
  ['the sleep card', createSleepRoutine],
  ['Undo', undoLastEdit]
])('answers %s with the paywall and no write after the trial', async (_, applyEdit) => {
  const device = createTestDevice({ isPaid: false });
  addItem(device, 'Read', '20:00', '21:00', { dayKey: DAY_KEY });
  advanceDays(device, 4);
  const expectedEntries = readAllEntries(device.database);
  const handlePaywallRequest = jest.fn();
  device.events.paywallRequested.subscribe(handlePaywallRequest);

  await applyEdit(device, getItem(device, 'Read', DAY_KEY));
  expect(readAllEntries(device.database)).toEqual(expectedEntries);
  expect(handlePaywallRequest).toHaveBeenCalledTimes(1);
});
