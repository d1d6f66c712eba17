import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { isMotionReducedAtom } from '@/atoms/motion';
import { FADE_DURATION_MS } from '@/lib/constants/layout';
import { type ISheetScroll, SheetScrollContext } from '@/providers/SheetScrollContext';

// Lets an enclosing Fold reach its full height first.
const SCROLL_DELAY_MS = 1.5 * FADE_DURATION_MS;

function scrollToView(
  { scrollRef, contentRef }: ISheetScroll,
  view: View | null,
  animated: boolean
): void {
  view?.measureInWindow((_x, top, _width, height) =>
    scrollRef.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
        contentRef.current?.measureInWindow((_x, contentTop) => {
          // Aligns the view's bottom with the viewport's, or its top if it is the taller of the two.
          const offset = top - contentTop + Math.min(height - viewportHeight, 0);
          if (offset > viewportTop - contentTop)
            scrollRef.current?.scrollTo({ y: offset, animated });
        })
      )
  );
}

/** Scrolls the enclosing sheet so that its children show, if they mount below the visible area. */
export function ScrollIntoView({ children }: { children: ReactNode }): ReactElement {
  const sheetScroll = use(SheetScrollContext);
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!sheetScroll) return;
    const timer = setTimeout(
      () => scrollToView(sheetScroll, viewRef.current, !isMotionReduced),
      SCROLL_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [isMotionReduced, sheetScroll]);

  return <View ref={viewRef}>{children}</View>;
}
