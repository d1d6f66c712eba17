import assert from 'node:assert/strict';

import { isUpdateNeededAtom } from '@/atoms/database';
import { routinesAtom } from '@/atoms/routines';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/constants/time';
import { SyncError } from '@/lib/errors/SyncError';
import { applyTimeChange } from '@/services/clock';
import { readDay } from '@/services/days';
import { joinQueuedDays } from '@/services/migration/joinHalves';
import { listRecords, readAllEntries } from '@/storage/buckets';
import { countUnsentRecords } from '@/storage/partitionIndex';
import { addDays } from '@/utils/dayKeys';

import { buildWhen } from '../../../support/builders';
import { createSeededRandom } from '../../../support/seededRandom';
import {
  createTestDevice,
  restartDevice,
  setTime,
  syncDevices,
  TODAY,
  TOMORROW
} from '../../../support/testDevice';
import { buildVersion1Item } from '../../../support/version1';
import { runAtomicEdit } from './atomicEdits';
import { runCompoundEdit } from './compoundEdits';
import { createOracle } from './oracle';
import { verifyDevices } from './verification';

const STEP_COUNT = 60;
const DEVICE_COUNT = 3;
const MAX_OFFLINE_DAYS = 70;
const MAX_CLOCK_ERROR_MS = 2 * MS_PER_DAY;

// Edits concentrate on a few days, so that devices conflict often.
const EDITED_DAY_KEYS = [0, 1, 20, 50].map((dayOffset) => addDays(TODAY, dayOffset));

function createSimulatedDevice(random, syncStore) {
  const device = createTestDevice();
  const faults = {
    clockErrorMs: random.pickValue([-1, 0, 1]) * MAX_CLOCK_ERROR_MS,
    offlineUntilMs: 0,
    writesUntilCrash: Infinity,
    lostReplyRate: 0.2
  };

  // A crashed process writes nothing more.
  Object.defineProperty(device.platform.keyValueStore, 'shouldFailWrites', {
    get: () => faults.writesUntilCrash-- <= 0
  });

  device.platform.syncStore = {
    ...syncStore,
    async push(records, cursor) {
      const result = await syncStore.push(records, cursor);
      if (random.getChance(faults.lostReplyRate))
        throw new SyncError('offline', 'simulated lost reply');
      return result;
    }
  };
  return Object.assign(device, { faults });
}

function serializeRecords({ database }) {
  return JSON.stringify(listRecords(readAllEntries(database)));
}

function restartIfCrashed(device) {
  const hasCrashed = device.faults.writesUntilCrash < 0;
  device.faults.writesUntilCrash = Infinity;
  if (hasCrashed) restartDevice(device);
}

function runEditUntilCrash(step) {
  const { device, oracle, title } = step;
  const recordsBefore = serializeRecords(device);
  const writes = runAtomicEdit(step);
  const recordsAfter = serializeRecords(device);
  restartIfCrashed(device);

  const survivingRecords = serializeRecords(device);
  if (survivingRecords === recordsAfter)
    Object.keys(writes).forEach((kind) => oracle[kind].push(...writes[kind]));
  else assert.ok(survivingRecords === recordsBefore, `"${title}" was applied partially`);
}

function uploadVersion1Night(cloud, oracle) {
  const evening = buildVersion1Item('Shift', '22:00', '24:00');
  cloud.addRawRecord(evening);
  cloud.addRawRecord(
    buildVersion1Item('Shift', '00:00', '06:00', { id: 'morning', dayKey: TOMORROW })
  );
  const fields = { title: 'Shift', when: buildWhen('22:00', '06:00'), color: 'green', done: false };
  oracle.itemWrites.push({ id: `${TODAY}.Shift`, fields, stamp: evening.updatedAt });
}

async function runStep(context, trueTimeMs) {
  const { device, random } = context;
  const { faults } = device;
  device.platform.clock.nowMs = trueTimeMs + faults.clockErrorMs;
  applyTimeChange(device);
  if (random.getChance(0.06))
    faults.offlineUntilMs = trueTimeMs + random.getInteger(1, MAX_OFFLINE_DAYS) * MS_PER_DAY;

  const pickOptional = (values) => (values.length > 0 ? random.pickValue(values) : null);
  const step = {
    ...context,
    dayKey: random.pickValue(EDITED_DAY_KEYS),
    item: pickOptional(readDay(device, random.pickValue(EDITED_DAY_KEYS))),
    routine: pickOptional(device.store.get(routinesAtom))
  };
  if (random.getChance(0.2)) return runCompoundEdit(step);

  if (random.getChance(0.25))
    faults.writesUntilCrash = random.getInteger(0, random.pickValue([4, 20]));
  if (trueTimeMs < faults.offlineUntilMs || random.getChance(0.55)) return runEditUntilCrash(step);
  await syncDevices(device);
  restartIfCrashed(device);
  await joinQueuedDays(device);
}

/** Runs three devices through random edits and faults. Throws if an edit is lost, doubled or revived. */
export async function runSimulation(seed, cloud) {
  const random = createSeededRandom(seed);
  const context = { random, oracle: createOracle(), backups: [] };
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createSimulatedDevice(random, cloud.connectDevice())
  );
  const newerRecordStepIndex = random.getInteger(0, STEP_COUNT - 1);
  let trueTimeMs = Date.parse(TODAY);

  uploadVersion1Night(cloud, context.oracle);
  cloud.setFaultSource?.(random);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    if (stepIndex === newerRecordStepIndex)
      cloud.addRawRecord({ version: 3, type: 'item', id: `${TODAY}.newer` });
    trueTimeMs += random.getInteger(1, random.getChance(0.12) ? 24 * 24 : 6) * MS_PER_HOUR;
    await runStep(
      { ...context, device: random.pickValue(devices), title: `Step ${stepIndex}` },
      trueTimeMs
    );
  }

  cloud.setFaultSource?.(null);
  for (const device of devices) {
    device.faults.lostReplyRate = 0;
    setTime(device, new Date(trueTimeMs + MAX_CLOCK_ERROR_MS).toISOString());
  }
  await syncDevices(...devices, ...devices, ...devices);

  assert.ok(
    devices.every(({ database }) => countUnsentRecords(database) === 0),
    'records are still unsent'
  );
  assert.ok(
    devices.every(({ store }) => store.get(isUpdateNeededAtom)),
    'the newer record was dropped'
  );
  verifyDevices(devices, context.oracle, EDITED_DAY_KEYS);
}
