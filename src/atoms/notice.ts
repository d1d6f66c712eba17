import { atom } from 'jotai';

import type { IRecordChange } from '@/lib/types/records';

export interface INotice {
  text: string;
  /** What the reported edit did. Undo reverses it. */
  changes?: IRecordChange[];
  /** Reverses what the action did outside the records. */
  onUndo?: () => void;
}

/** The toast that closes by itself. Set a new object to show one. */
export const noticeAtom = atom<INotice | null>(null);
