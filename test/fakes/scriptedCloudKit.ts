import { getCloudValueKey } from '@/utils/sync/cloudCopies';

const PAGE_SIZE = 150;
const FAILURE_CODES = { offline: 'networkUnavailable', signedOut: 'notAuthenticated' };

/** Behaves as CloudKit's private database is documented to, behind the native module's interface. */
export function createScriptedCloudKit() {
  let zone = null;
  let condition = null;
  let changeCount = 0;

  const storeRecord = (name, json) =>
    zone.records.set(name, { name, json, changeNumber: ++changeCount });

  const requireConnection = (call) => async (input) =>
    condition in FAILURE_CODES ? { code: FAILURE_CODES[condition] } : call(input);

  function saveRecord({ name, json, systemFields }) {
    if (!zone) return { name, code: 'zoneNotFound' };
    if (condition === 'full') return { name, code: 'quotaExceeded', retryAfterSeconds: 300 };

    const existing = zone.records.get(name);
    if (existing && systemFields !== String(existing.changeNumber)) {
      return {
        name,
        code: 'serverRecordChanged',
        serverRecord: { name, json: existing.json, systemFields: String(existing.changeNumber) }
      };
    }
    storeRecord(name, json);
    return null;
  }

  function fetchChanges(changeToken) {
    if (!zone) return { code: 'zoneNotFound' };
    const changes = [...zone.records.values()]
      .filter(({ changeNumber }) => changeNumber > Number(changeToken))
      .sort((first, second) => first.changeNumber - second.changeNumber);
    const page = changes.slice(0, PAGE_SIZE);
    return {
      records: page.map(({ name, json }) => ({ name, json })),
      changeToken: String(page.at(-1)?.changeNumber ?? changeCount),
      moreComing: changes.length > PAGE_SIZE
    };
  }

  return {
    transport: {
      getAccountStatus: async () => ({
        status: condition === 'signedOut' ? 'noAccount' : 'available'
      }),
      getUserRecordName: requireConnection(() => ({ name: '_user' })),
      createZone: requireConnection(() => {
        zone ??= { records: new Map() };
        return {};
      }),
      saveZoneSubscription: requireConnection(() => ({})),
      fetchChanges: requireConnection(fetchChanges),
      saveRecords: requireConnection((records) =>
        records.length > 400
          ? { code: 'limitExceeded' }
          : { failures: records.map(saveRecord).filter(Boolean) }
      )
    },
    setCondition: (nextCondition) => (condition = nextCondition),
    eraseData: () => (zone = null),
    addRawRecord(value) {
      zone ??= { records: new Map() };
      storeRecord(getCloudValueKey(value), JSON.stringify(value));
    },
    addMalformedData: () => storeRecord('malformed', '{"type":')
  };
}
