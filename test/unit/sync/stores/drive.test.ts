import { createDriveStore } from '../../../../modules/cloud-sync/src/driveStore';
import { createMemoryKeyValueStore } from '../../../fakes/memoryKeyValueStore';
import { buildErrorResponse, createScriptedDrive } from '../../../fakes/scriptedDrive';
import { buildNoteRecord } from '../../../support/builders';

const note = buildNoteRecord('Note', 1);

let server;
let auth;
let fetchResponse;
let store;
beforeEach(() => {
  jest.useFakeTimers();
  server = createScriptedDrive();
  auth = server.createAuth();
  fetchResponse = jest.fn(server.fetchResponse);
  store = createDriveStore(auth, fetchResponse, createMemoryKeyValueStore());
});
afterEach(() => jest.useRealTimers());

async function runWithTimers(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

it('clears a rejected token and retries with a new one', async () => {
  jest.spyOn(auth, 'getAccessToken').mockResolvedValueOnce({ accessToken: 'expired' });
  const clearAccessToken = jest.spyOn(auth, 'clearAccessToken');
  expect((await store.status()).state).toBe('available');
  expect(clearAccessToken.mock.calls).toEqual([['expired']]);
});

it('asks for consent after a second 401', async () => {
  jest.spyOn(auth, 'getAccessToken').mockResolvedValue({ accessToken: 'revoked' });
  expect(await store.status()).toEqual({ state: 'needsConsent' });
  expect(fetchResponse).toHaveBeenCalledTimes(2);
});

it.each([
  [403, 'userRateLimitExceeded'],
  [429, 'rateLimitExceeded'],
  [503, 'backendError']
])('backs off and retries after %i %s', async (status, reason) => {
  fetchResponse.mockResolvedValueOnce(buildErrorResponse(status, reason));
  expect((await runWithTimers(store.status())).state).toBe('available');
});

it('gives up after three retries', async () => {
  fetchResponse.mockResolvedValue(buildErrorResponse(429, 'rateLimitExceeded'));
  expect(await runWithTimers(store.status())).toEqual({ state: 'unavailable' });
  expect(fetchResponse).toHaveBeenCalledTimes(4);
});

it('creates one file when a create succeeds but answers with an error', async () => {
  fetchResponse.mockImplementation(async (url, request) => {
    const response = await server.fetchResponse(url, request);
    return request.method === 'POST' && response.status === 200
      ? buildErrorResponse(502, 'badGateway')
      : response;
  });
  await runWithTimers(store.push([note]));
  expect([...server.files.values()].map(({ content }) => JSON.parse(content))).toEqual([[note]]);
});

it('writes one file for each install and month', async () => {
  await store.push([note, { ...note, id: '2027-02-01' }]);
  await createDriveStore(
    server.createAuth(),
    server.fetchResponse,
    createMemoryKeyValueStore()
  ).push([note]);
  expect([...server.files.values()].map(({ metadata }) => metadata.name)).toEqual([
    '2027-01.json',
    '2027-02.json',
    '2027-01.json'
  ]);
});

it('keeps the records of two overlapping pushes', async () => {
  const { cursor } = await store.push([note]);
  await Promise.all([
    store.push([{ ...note, id: '2027-01-08' }], cursor),
    store.push([{ ...note, id: '2027-01-09' }], cursor)
  ]);
  expect((await store.pull(null)).records).toHaveLength(3);
});

it('keeps an upload whose reply was lost before the changes list it', async () => {
  const { cursor } = await store.push([note]);
  fetchResponse.mockImplementationOnce(async (url, request) => {
    await server.fetchResponse(url, request);
    throw new TypeError('Network request failed');
  });
  await expect(store.push([{ ...note, id: '2027-01-08' }], cursor)).rejects.toMatchObject({
    code: 'offline'
  });
  await store.push([{ ...note, id: '2027-01-09' }], cursor);
  expect((await store.pull(null)).records).toHaveLength(3);
});

it('aborts a request after 30 seconds and reports a timeout', async () => {
  fetchResponse.mockReturnValue(new Promise(() => {}));
  const error = await runWithTimers(store.status().catch((reason) => reason));
  expect([error.name, fetchResponse.mock.calls[0][1].signal.aborted]).toEqual([
    'TimeoutError',
    true
  ]);
});
