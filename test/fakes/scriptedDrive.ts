import { memoizeByKey } from '@/lib/memoize';
import { parseRecord } from '@/utils/records/parseRecord';
import { getPartitionKey } from '@/utils/records/recordTypes';

import { createFaultSource } from './faultSource';
import { buildErrorReply, createScriptedDriveFolder } from './scriptedDriveFolder';

export const FIRST_ACCOUNT = 'first@example.com';

function buildResponse({ status = 200, body, headers = {} }, getByteCount = (length) => length) {
  const bytes = Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
  const text = bytes.toString('utf8', 0, getByteCount(bytes.length));
  return { status, headers: new Map(Object.entries(headers)), text: async () => text };
}

export function buildErrorResponse(status, reason, headers?) {
  return buildResponse(buildErrorReply(status, reason, headers));
}

/**
 * Drive and its authorization, with no socket. Its faults are `cutBody`, `throttling`, `lostReply`,
 * `expiredAccessToken`, `expiredChangeToken`, `emptyPage` and `incompleteListing`.
 */
export function createScriptedDrive(faults = createFaultSource()) {
  const accountsByToken = new Map();
  let condition = null;
  let idCount = 0;

  const getFolder = memoizeByKey(Infinity, (accountName) =>
    createScriptedDriveFolder(accountName, faults, () => condition === 'full')
  );
  const { files, storeFile, eraseFiles } = getFolder(FIRST_ACCOUNT);

  async function fetchResponse(url, request) {
    await faults.waitForLatency();
    if (condition === 'offline') throw new TypeError('Network request failed');

    const accessToken = request.headers.Authorization.replace('Bearer ', '');
    if (faults.takeFault('expiredAccessToken')) accountsByToken.delete(accessToken);
    if (!accountsByToken.has(accessToken)) return buildErrorResponse(401, 'authError');
    if (faults.takeFault('throttling'))
      return buildErrorResponse(403, 'userRateLimitExceeded', {
        'Retry-After': faults.pickRetryAfterSeconds()
      });

    const reply = getFolder(accountsByToken.get(accessToken)).handleRequest(new URL(url), request);
    if (faults.takeFault('lostReply')) return buildErrorResponse(502, 'badGateway');

    // On Android a broken download resolves with status 200 and the bytes that arrived.
    return buildResponse(reply, faults.takeFault('cutBody') ? faults.pickIndex : undefined);
  }

  // Play services keeps handing out a token, valid or not, until it is cleared.
  function createAuth() {
    const installId = `install-${++idCount}`;
    const tokensByAccount = new Map();

    function authorizeAccount(accountName) {
      if (condition === 'signedOut') return { code: 'signedOut' };
      if (!tokensByAccount.has(accountName)) {
        tokensByAccount.set(accountName, `token-${++idCount}`);
        accountsByToken.set(tokensByAccount.get(accountName), accountName);
      }
      return { accessToken: tokensByAccount.get(accountName) };
    }

    const auth = {
      /** What the user picks in the consent screen. Null closes it. */
      chosenAccount: FIRST_ACCOUNT,
      getInstallId: async () => installId,
      getAccessToken: async (accountName) => authorizeAccount(accountName ?? FIRST_ACCOUNT),
      clearAccessToken: async () => tokensByAccount.clear() ?? {},
      requestConsent: async () =>
        auth.chosenAccount ? authorizeAccount(auth.chosenAccount) : { code: 'needsConsent' }
    };
    return auth;
  }

  return {
    files,
    storeFile,
    getFolder,
    fetchResponse,
    createAuth,
    queueFault: faults.queueFault,
    setCondition: (nextCondition) => (condition = nextCondition),
    eraseData: eraseFiles,
    addRawRecord(value) {
      const name = `${getPartitionKey(parseRecord(value) ?? value)}.json`;
      const id = `other-release-${name}`;
      const values = [...JSON.parse(files.get(id)?.content ?? '[]'), value];
      storeFile(
        { id, name, appProperties: { installId: 'other-release' } },
        JSON.stringify(values)
      );
    },
    addMalformedData: () => storeFile({ id: 'malformed', name: '2027-01.json' }, '[{"type":')
  };
}
