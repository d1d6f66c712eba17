import { atom } from 'jotai';

import type { IRecordChange } from '@/lib/types/records';

export interface INotice {
  text: string;
  /** What the reported edit did. Undo reverses it. */
  changes?: IRecordChange[];
}

/** The toast that closes by itself. Set a new object to show one. */
export const noticeAtom = atom<INotice | null>(null);
