import { listDayKeys } from '@/utils/dayKeys';

import { createCloudKitStore } from '../../../../modules/cloud-sync/src/cloudKitStore';
import { createScriptedCloudKit } from '../../../fakes/scriptedCloudKit';
import { buildNoteRecord } from '../../../support/builders';

const buildNotes = (count) =>
  listDayKeys('2027-01-01', count).map((dayKey) => buildNoteRecord('Note', 1, dayKey));

let transport;
let store;
beforeEach(async () => {
  jest.useFakeTimers();
  transport = createScriptedCloudKit().transport;
  store = createCloudKitStore(transport);
  await store.pull(null);
});
afterEach(() => jest.useRealTimers());

it('sends 200 records at a time and halves a batch on limitExceeded', async () => {
  const saveRecords = jest
    .spyOn(transport, 'saveRecords')
    .mockResolvedValueOnce({ code: 'limitExceeded' });
  await store.push(buildNotes(250));
  expect(saveRecords.mock.calls.map(([records]) => records.length)).toEqual([200, 100, 100, 50]);
});

it('confirms only the records that were saved', async () => {
  const notes = buildNotes(2);
  jest
    .spyOn(transport, 'saveRecords')
    .mockResolvedValueOnce({ failures: [{ name: 'note.2027-01-01', code: '12' }] });
  expect(await store.push(notes)).toEqual({ cloudRecords: [notes[1]], errorCode: 'refused' });
});

it('refetches everything when the change token has expired', async () => {
  await store.push(buildNotes(2));
  const { cursor } = await store.pull(null);
  jest.spyOn(transport, 'fetchChanges').mockResolvedValueOnce({ code: 'changeTokenExpired' });
  expect((await store.pull(cursor)).records).toHaveLength(2);
});

it('reports more pages after an empty one', async () => {
  jest
    .spyOn(transport, 'fetchChanges')
    .mockResolvedValueOnce({ records: [], changeToken: '0', moreComing: true });
  expect((await store.pull(null)).hasMore).toBe(true);
});

it('waits for the delay that an error carries', async () => {
  const saveRecords = jest
    .spyOn(transport, 'saveRecords')
    .mockResolvedValueOnce({ code: 'requestRateLimited', retryAfterSeconds: 12 });
  const push = store.push(buildNotes(1));
  await jest.advanceTimersByTimeAsync(11_999);
  expect(saveRecords).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect((await push).errorCode).toBeNull();
});

it('makes no call during a long delay', async () => {
  const fetchChanges = jest
    .spyOn(transport, 'fetchChanges')
    .mockResolvedValueOnce({ code: 'serviceUnavailable', retryAfterSeconds: 600 });
  await expect(store.pull(null)).rejects.toMatchObject({ code: 'unavailable' });
  await expect(store.pull(null)).rejects.toMatchObject({ code: 'unavailable' });
  expect(fetchChanges).toHaveBeenCalledTimes(1);
});

it('does not report a temporarily unavailable account as signed out', async () => {
  jest
    .spyOn(transport, 'getUserRecordName')
    .mockResolvedValueOnce({ code: 'accountTemporarilyUnavailable' });
  expect(await store.status()).toEqual({ state: 'unavailable' });
});

it('reads a zone of version 1 while the account is full', async () => {
  const server = createScriptedCloudKit();
  server.addRawRecord(buildNotes(1)[0]);
  server.setCondition('full');
  expect((await createCloudKitStore(server.transport).pull(null)).records).toHaveLength(1);
});

it('gives two devices that start together the same generation', async () => {
  const server = createScriptedCloudKit();
  const stores = [createCloudKitStore(server.transport), createCloudKitStore(server.transport)];
  const [first, second] = await Promise.all(stores.map((newStore) => newStore.pull(null)));
  expect(first.cursor).toBe(second.cursor);
});

it('notices an erased zone that version 1 recreated', async () => {
  const server = createScriptedCloudKit();
  const oldStore = createCloudKitStore(server.transport);
  const { cursor } = await oldStore.pull(null);
  server.eraseData();
  await server.transport.createZone();
  await expect(oldStore.pull(cursor)).rejects.toMatchObject({ code: 'cloudErased' });
});
