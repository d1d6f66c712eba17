import { useState } from 'react';

import type { IDialEntry } from '@/utils/dial/dialLayout';
import { createSlotAllocator } from '@/utils/dial/slots';

/**
 * Returns React keys by item id. Adding an item renders no other, and a change of day updates the
 * native views instead of replacing them.
 */
export function useEntryKeys(entries: IDialEntry[]): Map<string, number> {
  const [allocateSlots] = useState(createSlotAllocator);
  return allocateSlots(entries.map(({ item }) => item.id));
}
