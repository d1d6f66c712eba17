/**
 * Returns a function that gives each of `ids` a distinct slot number. An id keeps its slot from the
 * previous call, and a new id takes the lowest free one.
 */
export function createSlotAllocator(): (ids: string[]) => Map<string, number> {
  let slots = new Map<string, number>();

  return (ids) => {
    const keptSlots = new Set(ids.map((id) => slots.get(id)));
    let nextSlot = 0;

    function takeFreeSlot(): number {
      while (keptSlots.has(nextSlot)) nextSlot++;
      return nextSlot++;
    }

    slots = new Map(ids.map((id) => [id, slots.get(id) ?? takeFreeSlot()]));
    return slots;
  };
}
