import { getCloudValueKey } from '@/utils/sync/cloudCopies';

import { createFaultSource } from './faultSource';

const PAGE_SIZE = 150;
const MAX_RECORDS_PER_SAVE = 400;
const FAILURE_CODES = { offline: 'networkUnavailable', signedOut: 'notAuthenticated' };

/**
 * Behaves as CloudKit's private database is documented to, behind the native module's interface.
 * Its faults are `throttling`, `lostReply`, `expiredChangeToken`, `emptyPage` and `busyZone`.
 */
export function createScriptedCloudKit(faults = createFaultSource()) {
  let zone = null;
  let condition = null;
  let changeCount = 0;

  function createZone() {
    zone ??= { records: new Map(), firstChangeNumber: ++changeCount };
    return {};
  }

  function storeRecord(name, json) {
    zone.records.delete(name);
    zone.records.set(name, { name, json, changeNumber: ++changeCount });
  }

  const requireConnection = (call) => async (input) => {
    await faults.waitForLatency();
    if (condition in FAILURE_CODES) return { code: FAILURE_CODES[condition] };
    if (faults.takeFault('throttling'))
      return { code: 'requestRateLimited', retryAfterSeconds: faults.pickRetryAfterSeconds() };

    const result = call(input);
    return faults.takeFault('lostReply') ? { code: 'serverResponseLost' } : result;
  };

  function saveRecord({ name, json, systemFields }) {
    if (!zone) return { name, code: 'zoneNotFound' };
    if (condition === 'full') return { name, code: 'quotaExceeded', retryAfterSeconds: 300 };
    if (faults.takeFault('busyZone')) return { name, code: 'zoneBusy' };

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

  function fetchRecord(name) {
    if (!zone) return { code: 'zoneNotFound' };
    const record = zone.records.get(name);
    return record ? { name, json: record.json } : { code: 'unknownItem' };
  }

  function fetchChanges(changeToken) {
    if (!zone) return { code: 'zoneNotFound' };

    // The native module passes no token in place of one that it cannot decode.
    const lastChangeNumber = Number(changeToken) || 0;
    const isExpired =
      lastChangeNumber < zone.firstChangeNumber || faults.takeFault('expiredChangeToken');
    if (lastChangeNumber > 0 && isExpired) return { code: 'changeTokenExpired' };
    if (faults.takeFault('emptyPage'))
      return { records: [], changeToken: String(lastChangeNumber), moreComing: true };

    const changes = [...zone.records.values()].filter(
      ({ changeNumber }) => changeNumber > lastChangeNumber
    );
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
      createZone: requireConnection(createZone),
      saveZoneSubscription: requireConnection(() => ({})),
      fetchRecord: requireConnection(fetchRecord),
      fetchChanges: requireConnection(fetchChanges),
      saveRecords: requireConnection((records) =>
        records.length > MAX_RECORDS_PER_SAVE
          ? { code: 'limitExceeded' }
          : { failures: records.map(saveRecord).filter(Boolean) }
      )
    },
    queueFault: faults.queueFault,
    setCondition: (nextCondition) => (condition = nextCondition),
    eraseData: () => (zone = null),
    addRawRecord(value) {
      createZone();
      storeRecord(getCloudValueKey(value), JSON.stringify(value));
    },
    addMalformedData: () => storeRecord('malformed', '{"type":')
  };
}
