import { readFileSync } from 'node:fs';

import { EEditResult } from '@/lib/enums/EEditResult';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { exportBackup } from '@/services/backup/exportBackup';
import { applyRestore, previewRestore } from '@/services/backup/restoreBackup';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { updateSettings } from '@/services/edits/settingEdits';
import { setItemDone } from '@/services/items/itemEdits';
import { copyDay } from '@/services/month/copyDay';
import { commitNoteDrafts } from '@/services/notes/noteEdits';
import {
  purchaseProduct,
  recheckEntitlement,
  startEntitlementService
} from '@/services/purchases/purchaseService';

import {
  addItem,
  addRoutine,
  advanceDays,
  createTestDevice,
  deleteItem,
  flushPromises,
  getItem,
  getItems,
  typeNote,
  updateItem
} from '../../support/testDevice';

const { SAVED, READ_ONLY } = EEditResult;
const MINUTE_MS = 60_000;

let device;
beforeEach(() => {
  device = createTestDevice({ isPaid: false });
});

const tryEdit = () => addItem(device, 'Run', '07:00', '07:45');

async function stayOffline(dayCount) {
  device.platform.billing.setMode('unreachable');
  advanceDays(device, dayCount);
  await recheckEntitlement(device);
}

it.each(['UTC', 'America/New_York', 'Pacific/Kiritimati'])(
  'ends the trial after exactly 72 hours in %s',
  (zone) => {
    device = createTestDevice({ isPaid: false, now: '2027-03-12T15:00:00Z', zone });
    device.platform.clock.nowMs += (72 * 60 - 1) * MINUTE_MS;
    expect(tryEdit()).toBe(SAVED);
    device.platform.clock.nowMs += MINUTE_MS;
    expect(tryEdit()).toBe(READ_ONLY);
  }
);

it('does not extend the trial when the store is unreachable', async () => {
  await recheckEntitlement(device);
  await stayOffline(4);
  expect(tryEdit()).toBe(READ_ONLY);
});

it.each([
  ['monthly', 7, SAVED],
  ['monthly', 7.01, READ_ONLY],
  ['lifetime', 365, SAVED]
])(
  'gives a %s owner who is offline for %d days the result "%s"',
  async (product, dayCount, expected) => {
    await purchaseProduct(device, product);
    await flushPromises();
    await stayOffline(dayCount);
    expect(tryEdit()).toBe(expected);
  }
);

it('honors a subscription that the store lists after its expiry date', async () => {
  await purchaseProduct(device, 'monthly');
  advanceDays(device, 35);
  await recheckEntitlement(device);
  expect(tryEdit()).toBe(SAVED);
});

it('ends access when the store reports a refund', async () => {
  await purchaseProduct(device, 'lifetime');
  startEntitlementService(device);
  advanceDays(device, 4);
  await flushPromises();
  device.platform.billing.refundPurchase();
  await flushPromises();
  expect(tryEdit()).toBe(READ_ONLY);
});

it('shows no paywall to a subscriber who returns after two weeks', async () => {
  await purchaseProduct(device, 'yearly');
  await flushPromises();
  advanceDays(device, 14);
  const requestPaywall = jest.spyOn(device.events.paywallRequested, 'emit');
  startEntitlementService(device);
  await flushPromises();
  expect(requestPaywall).not.toHaveBeenCalled();
});

describe('when read-only', () => {
  const DAY = '2027-01-12';
  const getPills = () => getItem(device, 'Pills', DAY);
  const backupFile = {
    byteCount: 1,
    readBytes: async () => readFileSync('test/fixtures/backupVersion1.json')
  };

  beforeEach(() => {
    addItem(device, 'Shift', '06:00', '14:00');
    addItem(device, 'Pills', '12:00', undefined, { dayKey: DAY });
    advanceDays(device, 4);
  });

  it.each([
    ['an edit', () => updateItem(device, getPills(), { title: 'Meds' })],
    ['a delete', () => deleteItem(device, getPills())],
    ['a tick', () => setItemDone(device, getPills(), true)],
    ['an undo', () => undoLastEdit(device)],
    ['a copy', () => copyDay(device, '2027-01-07', [DAY])],
    ['a routine', () => addRoutine(device)],
    ['a restore', async () => applyRestore(device, await previewRestore(device, backupFile))],
    [
      'a note',
      () => {
        typeNote(device, 'Note', DAY);
        commitNoteDrafts(device);
      }
    ]
  ])('blocks %s', async (_, runEdit) => {
    const itemsBefore = getItems(device, DAY);
    await runEdit();
    expect(getItems(device, DAY)).toEqual(itemsBefore);
  });

  it('still schedules alerts', async () => {
    await refillAlerts(device);
    expect(await device.platform.notifier.pending()).toContainEqual(
      expect.objectContaining({ title: 'Pills' })
    );
  });

  it('still lets alerts be switched off', async () => {
    await refillAlerts(device);
    updateSettings(device, { startEndAlerts: false, summaryEnabled: false });
    await refillAlerts(device);
    expect(await device.platform.notifier.pending()).toEqual([]);
  });

  it('still exports a backup', async () => {
    await exportBackup(device);
    expect(device.platform.files.sharedFiles[0].content).toContain('Pills');
  });
});
