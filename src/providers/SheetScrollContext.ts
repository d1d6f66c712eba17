import { createContext, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

export interface ISheetScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The view at the top of the scrolled content. */
  contentRef: RefObject<View | null>;
}

export const SheetScrollContext = createContext<ISheetScroll | null>(null);
