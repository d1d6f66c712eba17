import { findRecord } from '@/storage/buckets';

export function readStamp(device, type, id) {
  return findRecord(device.database, { type, id })?.updatedAt ?? 0;
}

/** Returns the stamp that the device must give the write after one stamped `previousStamp`. */
export function computeStamp(device, previousStamp = 0) {
  return Math.max(device.platform.clock.nowMs, previousStamp + 1);
}

export function describeWrite(device, type, id, fields) {
  return { id, fields, stamp: computeStamp(device, readStamp(device, type, id)) };
}
