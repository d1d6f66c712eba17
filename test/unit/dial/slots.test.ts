import fc from 'fast-check';

import { createSlotAllocator } from '@/utils/dial/slots';

const idLists = fc.uniqueArray(fc.constantFrom(...'abcdefghij'));

function checkConsecutiveCalls(checkSlots) {
  const property = fc.property(idLists, idLists, idLists, (...lists) => {
    const allocateSlots = createSlotAllocator();
    const [, previousSlots, slots] = lists.map((ids) => allocateSlots(ids));
    checkSlots(slots, previousSlots);
  });
  fc.assert(property, { seed: 1 });
}

it('gives no two ids the same slot', () =>
  checkConsecutiveCalls((slots) => expect(new Set(slots.values()).size).toBe(slots.size)));

it('keeps the slot of an id that stays', () =>
  checkConsecutiveCalls((slots, previousSlots) => {
    const keptEntries = [...previousSlots].filter(([id]) => slots.has(id));
    expect([...slots]).toEqual(expect.arrayContaining(keptEntries));
  }));

it('reuses the slots of ids that have gone', () => {
  const allocateSlots = createSlotAllocator();
  allocateSlots(['a', 'b']);
  expect([...allocateSlots(['c', 'd']).values()]).toEqual([0, 1]);
});
