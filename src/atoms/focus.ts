import { atom } from 'jotai';
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The control that was pressed last, as a new object for each press. A sheet returns focus to it. */
export const lastPressedControlAtom = atom<{ viewRef: RefObject<View | null> } | null>(null);
