import assert from 'node:assert/strict';

import { MS_PER_DAY } from '@/lib/constants/time';
import { SyncError } from '@/lib/errors/SyncError';
import { applyTimeChange } from '@/services/clock';
import { readDay } from '@/services/days';
import { listAllBucketKeys, listRecords, readBucket } from '@/storage/buckets';
import { countUnsentRecords } from '@/storage/partitionIndex';
import { addDays } from '@/utils/dayKeys';

import { createSeededRandom } from '../../../support/seededRandom';
import {
  createTestDevice,
  getDayPlan,
  restartDevice,
  syncDevices,
  TODAY
} from '../../../support/testDevice';
import { runRandomOperation } from './operations';
import { createOracle, getAllowedNotes, getAllowedTitles } from './oracle';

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
    async push(records) {
      const result = await syncStore.push(records);
      if (random.getChance(faults.lostReplyRate))
        throw new SyncError('offline', 'simulated lost reply');
      return result;
    }
  };
  return Object.assign(device, { faults });
}

function serializeRecords({ database }) {
  return JSON.stringify(
    listAllBucketKeys(database).flatMap((bucketKey) => listRecords(readBucket(database, bucketKey)))
  );
}

function restartIfCrashed(device) {
  const hasCrashed = device.faults.writesUntilCrash < 0;
  device.faults.writesUntilCrash = Infinity;
  if (hasCrashed) restartDevice(device);
}

function runEdit(device, random, oracle, title) {
  const recordsBefore = serializeRecords(device);
  const writes = runRandomOperation(device, random, EDITED_DAY_KEYS, title);
  const recordsAfter = serializeRecords(device);
  restartIfCrashed(device);

  const survivingRecords = serializeRecords(device);
  if (survivingRecords === recordsAfter)
    Object.keys(writes).forEach((kind) => oracle[kind].push(...writes[kind]));
  else assert.ok(survivingRecords === recordsBefore, `"${title}" was applied partially`);
}

function verifyDay(devices, oracle, dayKey) {
  const [plan, ...otherPlans] = devices.map((device) => ({
    items: readDay(device, dayKey),
    noteText: readNote(device, dayKey)
  }));
  for (const otherPlan of otherPlans)
    assert.deepEqual(otherPlan, plan, `devices diverge on ${dayKey}`);

  assert.ok(getAllowedNotes(oracle, dayKey).includes(plan.noteText), `wrong note on ${dayKey}`);
  const allowedTitlesById = getAllowedTitles(oracle, dayKey);
  for (const id of new Set([...allowedTitlesById.keys(), ...plan.items.map((item) => item.id)])) {
    const title = plan.items.find((item) => item.id === id)?.title ?? null;
    const allowedTitles = allowedTitlesById.get(id) ?? [null];
    assert.ok(
      allowedTitles.includes(title),
      `wrong item on ${dayKey}: got ${title}, expected ${JSON.stringify(allowedTitles)}`
    );
  }
}

/** Runs three devices through random edits and faults. Throws if a plan is lost, doubled or revived. */
export async function runSimulation(seed, connectDevice) {
  const random = createSeededRandom(seed);
  const oracle = createOracle();
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createSimulatedDevice(random, connectDevice())
  );
  let trueTimeMs = Date.parse(TODAY);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    trueTimeMs += random.getInteger(1, random.getChance(0.12) ? 24 * MS_PER_DAY : MS_PER_DAY / 4);
    const device = random.pickValue(devices);
    const { faults } = device;
    device.platform.clock.nowMs = trueTimeMs + faults.clockErrorMs;
    applyTimeChange(device);

    if (random.getChance(0.06))
      faults.offlineUntilMs = trueTimeMs + random.getInteger(1, MAX_OFFLINE_DAYS) * MS_PER_DAY;
    if (random.getChance(0.25))
      faults.writesUntilCrash = random.getInteger(0, random.pickValue([4, 20]));

    if (trueTimeMs >= faults.offlineUntilMs && random.getChance(0.5)) {
      await syncDevices(device);
      restartIfCrashed(device);
    } else {
      runEdit(device, random, oracle, `Step ${stepIndex}`);
    }
  }

  devices.forEach(({ faults }) => (faults.lostReplyRate = 0));
  await syncDevices(...devices, ...devices);

  assert.deepEqual(
    devices.map(({ database }) => countUnsentRecords(database)),
    [0, 0, 0],
    'records are still unsent'
  );
  const changedDayKeys = [
    ...oracle.itemWrites.map(({ dayKey }) => dayKey),
    ...oracle.routineWrites.flatMap(({ fromDayKey }) => [addDays(fromDayKey, -1), fromDayKey])
  ];
  for (const dayKey of new Set([...EDITED_DAY_KEYS, ...changedDayKeys]))
    verifyDay(devices, oracle, dayKey);
}
