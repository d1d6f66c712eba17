import { EEditResult } from '@/lib/enums/EEditResult';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { discardFailedWrites, retryFailedWrites } from '@/services/edits/failedWrites';

import { buildWhen } from '../../support/builders';
import {
  addItem,
  addRoutine,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  moveItem,
  restartDevice,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

let device;
let run;
beforeEach(() => {
  device = createTestDevice();
  addItem(device, 'Run', '07:00', '07:45');
  run = getItem(device, 'Run');
});

describe('the write path', () => {
  it('persists an item across a restart', () => {
    restartDevice(device);
    expect(listDay(device)).toEqual(['Run 07:00-07:45']);
  });

  it.each([
    ...[360, 423, 1865].map((endMin) => ({ when: { ...buildWhen('07:00'), endMin } })),
    { color: 'teal' },
    { title: ' ' },
    { title: `e${'\u0301'.repeat(2000)}` }
  ])('rejects the invalid fields at index %#', (fields) => {
    expect(updateItem(device, run, fields)).toBe(EEditResult.INVALID);
  });

  it('applies an edit from a stale copy onto the current record', () => {
    updateItem(device, run, { when: buildWhen('07:00', '08:00') });
    updateItem(device, run, { title: 'Jog' });
    expect(listDay(device)).toEqual(['Jog 07:00-08:00']);
  });

  it('keeps an edit to an item that was deleted while it was open', () => {
    deleteItem(device, run);
    updateItem(device, run, { title: 'Jog' });
    expect(listDay(device)).toEqual(['Jog 07:00-07:45']);
  });

  it('does not detach an instance that is saved unchanged', () => {
    addRoutine(device);
    updateItem(device, getItem(device, 'Coffee'), { title: 'Coffee' });
    expect(getItem(device, 'Coffee').detached).toBe(false);
  });

  it('stamps an edit after the previous version when the clock goes back', () => {
    device.platform.clock.nowMs -= 3_600_000;
    updateItem(device, run, { color: 'red' });
    expect(getItem(device, 'Run').updatedAt).toBe(run.updatedAt + 1);
  });

  it('undoes a move to another day', () => {
    moveItem(device, run, TOMORROW);
    undoLastEdit(device);
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([['Run 07:00-07:45'], []]);
  });
});

describe('after two failed writes', () => {
  const EDITED_DAY = ['Jog 07:00-07:45', 'Read 21:00-22:00'];

  beforeEach(() => {
    device.platform.keyValueStore.shouldFailWrites = true;
    updateItem(device, run, { title: 'Jog' });
    addItem(device, 'Read', '21:00', '22:00');
  });

  it('keeps both edits when the retry fails too', () => {
    retryFailedWrites(device);
    expect(device.database.hasFailedWrites()).toBe(true);
    expect(listDay(device)).toEqual(EDITED_DAY);
  });

  it('persists both edits when the retry succeeds', () => {
    device.platform.keyValueStore.shouldFailWrites = false;
    retryFailedWrites(device);
    restartDevice(device);
    expect(listDay(device)).toEqual(EDITED_DAY);
  });

  it('reverts both edits when they are discarded', () => {
    discardFailedWrites(device);
    expect(listDay(device)).toEqual(['Run 07:00-07:45']);
  });
});

it("reports no failure when a write that is not the user's fails", () => {
  device.platform.keyValueStore.shouldFailWrites = true;
  advanceDays(device, 1);
  expect(device.database.hasFailedWrites()).toBe(false);
});
