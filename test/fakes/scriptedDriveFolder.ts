import { createHash } from 'node:crypto';

// Drive may return fewer entries than `pageSize`.
const PAGE_SIZE = 5;

export function buildErrorReply(status, reason, headers?) {
  return { status, body: { error: { code: status, errors: [{ reason }] } }, headers };
}

/** One account's app data folder, behind version 3 of the Drive API. */
export function createScriptedDriveFolder(accountName, faults, isFull) {
  const files = new Map();
  const changedFileIds = [];
  let idCount = 0;

  const generateId = () => `${accountName}-file-${++idCount}`;

  function storeFile(fields, content) {
    if (isFull()) return buildErrorReply(403, 'storageQuotaExceeded');
    const md5Checksum = createHash('md5').update(content).digest('hex');
    const metadata = { ...fields, md5Checksum, size: String(Buffer.byteLength(content)) };
    files.set(metadata.id, { metadata, content });
    changedFileIds.push(metadata.id);
    return { body: metadata };
  }

  function slicePage(entries, query) {
    const start = Number(query.get('pageToken'));
    const end = start + (faults.takeFault('emptyPage') ? 0 : PAGE_SIZE);
    return [entries.slice(start, end), end < entries.length ? String(end) : undefined];
  }

  function listFiles(query) {
    const visibleFiles = query.get('spaces') === 'appDataFolder' ? [...files.values()] : [];
    const [page, nextPageToken] = slicePage(visibleFiles, query);

    // A listing can miss a file while others are added.
    if (page.length > 0 && faults.takeFault('incompleteListing')) {
      page.splice(faults.pickIndex(page.length), 1);
      storeFile({ id: generateId(), name: '2020-01.json' }, '[]');
    }
    return { body: { files: page.map(({ metadata }) => metadata), nextPageToken } };
  }

  function listChanges(query) {
    if (!/^\d+$/.test(query.get('pageToken')) || faults.takeFault('expiredChangeToken'))
      return buildErrorReply(400, 'invalid');

    const visibleIds = query.get('spaces') === 'appDataFolder' ? changedFileIds : [];
    const [page, nextPageToken] = slicePage(visibleIds, query);
    const changes = [...new Set(page)].map((fileId) => ({
      fileId,
      file: files.get(fileId)?.metadata
    }));
    const newStartPageToken = nextPageToken ? undefined : String(changedFileIds.length);
    return { body: { changes, nextPageToken, newStartPageToken } };
  }

  function createFile({ headers, body }) {
    const boundary = headers['Content-Type'].split('boundary=')[1];
    const [metadataText, content] = `\r\n${body}`
      .split(`\r\n--${boundary}`)
      .slice(1, 3)
      .map((part) => part.split('\r\n\r\n')[1]);
    const { parents, ...fields } = JSON.parse(metadataText);
    if (parents?.[0] !== 'appDataFolder') return buildErrorReply(403, 'insufficientScopes');
    return files.has(fields.id) ? buildErrorReply(409, 'fileIdInUse') : storeFile(fields, content);
  }

  function handleRequest({ pathname, searchParams }, request) {
    if (pathname === '/drive/v3/about')
      return { body: { user: { permissionId: `id-${accountName}`, emailAddress: accountName } } };
    if (pathname === '/drive/v3/changes/startPageToken')
      return { body: { startPageToken: String(changedFileIds.length) } };
    if (pathname === '/drive/v3/changes') return listChanges(searchParams);
    if (pathname === '/drive/v3/files') return listFiles(searchParams);
    if (pathname === '/drive/v3/files/generateIds') return { body: { ids: [generateId()] } };
    if (pathname === '/upload/drive/v3/files') return createFile(request);

    const file = files.get(pathname.split('/').at(-1));
    if (!file) return buildErrorReply(404, 'notFound');
    if (request.method === 'PATCH') return storeFile(file.metadata, request.body);
    return { body: searchParams.get('alt') === 'media' ? file.content : file.metadata };
  }

  function eraseFiles() {
    changedFileIds.push(...files.keys());
    files.clear();
  }

  return { files, storeFile, eraseFiles, handleRequest };
}
