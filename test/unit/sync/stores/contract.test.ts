import { listDayKeys } from '@/utils/dayKeys';
import { isRecord } from '@/utils/records/parseRecord';
import { mergeDuplicates } from '@/utils/records/recordTypes';
import { buildRecord, buildTombstone } from '@/utils/records/stampedFields';

import { buildItemFields, buildNoteRecord } from '../../../support/builders';
import { CLOUD_FACTORIES } from '../../../support/cloudFactories';
import { buildVersion1Item } from '../../../support/version1';

async function pullAllPages(store, since = null) {
  const values = [];
  let page = { cursor: since, hasMore: true };
  while (page.hasMore) {
    page = await store.pull(page.cursor);
    values.push(...page.records);
  }
  return {
    values,
    records: [...mergeDuplicates(values.filter(isRecord)).values()],
    cursor: page.cursor
  };
}

describe.each(Object.keys(CLOUD_FACTORIES))('the %s store', (storeName) => {
  const olderNote = buildNoteRecord('Older', 1);
  const newerNote = buildNoteRecord('R&D <draft>\r\n--halora 会議 🏃', 2);
  const item = buildRecord(
    { type: 'item', id: '2027-01-07.run' },
    buildItemFields('Run', '07:00'),
    1
  );
  const tombstone = buildTombstone(item, 2);

  let cloud;
  let phone;
  let tablet;
  beforeEach(() => {
    cloud = CLOUD_FACTORIES[storeName]();
    phone = cloud.connectDevice();
    tablet = cloud.connectDevice();
  });

  it('reports an account id', async () => {
    expect(await phone.status()).toEqual({ state: 'available', accountId: expect.any(String) });
  });

  it('delivers a record unchanged, unknown fields included', async () => {
    const record = { ...newerNote, fields: { ...newerNote.fields, mood: 'calm' } };
    await phone.push([record]);
    expect((await pullAllPages(tablet)).records).toEqual([record]);
  });

  it('returns nothing after the latest cursor', async () => {
    await phone.push([olderNote]);
    const { cursor } = await pullAllPages(tablet);
    expect((await pullAllPages(tablet, cursor)).values).toEqual([]);
  });

  it('replaces an older version', async () => {
    await phone.push([olderNote]);
    const { cursor } = await pullAllPages(phone);
    await tablet.push([newerNote]);
    expect((await pullAllPages(phone, cursor)).records).toEqual([newerNote]);
  });

  it('keeps the newer version after a stale push', async () => {
    await phone.push([newerNote]);
    await tablet.push([olderNote]);
    expect((await pullAllPages(tablet)).records).toEqual([newerNote]);
  });

  it('answers the push of a deleted item with its tombstone', async () => {
    await phone.push([tombstone]);
    const { cursor } = await pullAllPages(tablet);
    expect((await tablet.push([item], cursor)).cloudRecords).toEqual([tombstone]);
  });

  it('never delivers a stale push of a deleted item', async () => {
    await phone.push([tombstone]);
    const { cursor } = await pullAllPages(phone);
    await tablet.push([item]);
    expect((await pullAllPages(phone, cursor)).values).not.toContainEqual(item);
  });

  it('delivers an edit that is newer than the deletion', async () => {
    const newerItem = { ...item, updatedAt: 3 };
    await phone.push([tombstone]);
    await tablet.push([newerItem]);
    expect((await pullAllPages(phone)).records).toEqual([newerItem]);
  });

  it('delivers a version 1 value as it is stored', async () => {
    const value = buildVersion1Item('Read', '21:00', '22:00');
    cloud.addRawRecord(value);
    await phone.push([tombstone]);
    expect((await pullAllPages(tablet)).values).toContainEqual(value);
  });

  it('accepts a repeated push', async () => {
    await phone.push([olderNote]);
    expect(await phone.push([olderNote])).toMatchObject({
      cloudRecords: [olderNote],
      errorCode: null
    });
  });

  it('transfers 1,000 records across pages', async () => {
    await phone.push(
      listDayKeys('2025-01-01', 1000).map((dayKey) => buildNoteRecord('Older', 1, dayKey))
    );
    expect((await pullAllPages(tablet)).records).toHaveLength(1000);
  });

  it('delivers malformed data beside valid records', async () => {
    await phone.push([olderNote]);
    cloud.addMalformedData();
    expect((await pullAllPages(tablet)).values.map(isRecord).sort()).toEqual([false, true]);
  });

  it.each(['offline', 'signedOut'])('reports the %s condition', async (condition) => {
    cloud.setCondition(condition);
    expect(await phone.status()).toEqual({ state: condition });
    await expect(phone.pull(null)).rejects.toMatchObject({ code: condition });
  });

  it('reports a full account', async () => {
    cloud.setCondition('full');
    const code = await phone.push([olderNote]).then(
      (result) => result.errorCode,
      (error) => error.code
    );
    expect(code).toBe('quotaExceeded');
  });

  it('reports an erased cloud', async () => {
    await phone.push([olderNote]);
    const { cursor } = await pullAllPages(phone);
    cloud.eraseData();
    await expect(phone.pull(cursor)).rejects.toMatchObject({ code: 'cloudErased' });
  });
});
