import { atom } from 'jotai';
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The control that was pressed last. A sheet returns focus to it. */
export const lastPressedControlAtom = atom<RefObject<View | null> | null>(null);

export const isSheetOpenAtom = atom(false);
