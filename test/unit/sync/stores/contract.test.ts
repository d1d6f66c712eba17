import { listDayKeys } from '@/utils/dayKeys';
import { isRecord } from '@/utils/records/parseRecord';
import { mergeDuplicates } from '@/utils/records/recordTypes';

import { buildNoteRecord } from '../../../support/builders';
import { CLOUD_FACTORIES } from '../../../support/cloudFactories';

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

  it('answers a stale push with the newer version', async () => {
    await phone.push([newerNote]);
    expect(await tablet.push([olderNote])).toEqual({ cloudRecords: [newerNote], errorCode: null });
  });

  it('never delivers a stale push as the current version', async () => {
    await phone.push([newerNote]);
    const { cursor } = await pullAllPages(phone);
    await tablet.push([olderNote]);
    expect((await pullAllPages(phone, cursor)).records).not.toContainEqual(olderNote);
  });

  it('accepts a repeated push', async () => {
    await phone.push([olderNote]);
    expect(await phone.push([olderNote])).toEqual({ cloudRecords: [olderNote], errorCode: null });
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
