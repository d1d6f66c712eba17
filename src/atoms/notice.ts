import { atom } from 'jotai';

import type { TDraft } from '@/lib/types/records';

export interface INotice {
  text: string;
  /** The edit that reverses the one being reported. */
  undoDrafts?: TDraft[];
}

/** The toast that closes by itself. Set a new object to show one. */
export const noticeAtom = atom<INotice | null>(null);
