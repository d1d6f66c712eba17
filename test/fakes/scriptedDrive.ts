import { createHash } from 'node:crypto';

import { parseRecord } from '@/utils/records/parseRecord';
import { getPartitionKey } from '@/utils/records/recordTypes';

// Drive may return fewer files than `pageSize`.
const PAGE_SIZE = 5;

function buildResponse(status, body, headers = {}) {
  return {
    status,
    headers: new Map(Object.entries(headers)),
    text: async () => (typeof body === 'string' ? body : JSON.stringify(body))
  };
}

export function buildErrorResponse(status, reason, headers?) {
  return buildResponse(status, { error: { code: status, errors: [{ reason }] } }, headers);
}

/** Behaves as version 3 of the Drive API is documented to, for the app data folder. It opens no socket. */
export function createScriptedDrive() {
  const files = new Map();
  let condition = null;
  let idCount = 0;

  function storeFile(metadata, content) {
    if (condition === 'full') return buildErrorResponse(403, 'storageQuotaExceeded');
    files.set(metadata.id, {
      metadata: { ...metadata, md5Checksum: createHash('md5').update(content).digest('hex') },
      content
    });
    return buildResponse(200, { id: metadata.id });
  }

  function listFiles(query) {
    const name = query.get('q')?.match(/^name = '(.+)'$/)[1];
    const visibleFiles = query.get('spaces') === 'appDataFolder' ? [...files.values()] : [];
    const matches = visibleFiles
      .map(({ metadata }) => metadata)
      .filter((metadata) => !name || metadata.name === name);
    const end = Number(query.get('pageToken')) + PAGE_SIZE;
    return buildResponse(200, {
      files: matches.slice(end - PAGE_SIZE, end),
      nextPageToken: end < matches.length ? String(end) : undefined
    });
  }

  function createFile({ headers, body }) {
    const boundary = headers['Content-Type'].split('boundary=')[1];
    const [metadataText, content] = `\r\n${body}`
      .split(`\r\n--${boundary}`)
      .slice(1, 3)
      .map((part) => part.split('\r\n\r\n')[1]);
    const metadata = JSON.parse(metadataText);
    if (metadata.parents?.[0] !== 'appDataFolder')
      return buildErrorResponse(403, 'insufficientScopes');
    return files.has(metadata.id)
      ? buildErrorResponse(409, 'fileIdInUse')
      : storeFile(metadata, content);
  }

  async function fetchResponse(url, request) {
    if (condition === 'offline') throw new TypeError('Network request failed');
    if (request.headers.Authorization !== 'Bearer valid')
      return buildErrorResponse(401, 'authError');

    const { pathname, searchParams } = new URL(url);
    if (pathname === '/drive/v3/about')
      return buildResponse(200, { user: { permissionId: 'user' } });
    if (pathname === '/drive/v3/files') return listFiles(searchParams);
    if (pathname === '/drive/v3/files/generateIds')
      return buildResponse(200, { ids: [`file-${++idCount}`] });
    if (pathname === '/upload/drive/v3/files') return createFile(request);

    const file = files.get(pathname.split('/').at(-1));
    if (!file) return buildErrorResponse(404, 'notFound');
    return request.method === 'PATCH'
      ? storeFile(file.metadata, request.body)
      : buildResponse(200, file.content);
  }

  return {
    files,
    fetchResponse,
    createAuth() {
      const installId = `install-${++idCount}`;
      return {
        getInstallId: async () => installId,
        getAccessToken: async () =>
          condition === 'signedOut' ? { code: 'signedOut' } : { accessToken: 'valid' },
        clearAccessToken: async () => ({}),
        requestConsent: async () => ({})
      };
    },
    setCondition: (nextCondition) => (condition = nextCondition),
    eraseData: () => files.clear(),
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
