import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useScreens } from '@/hooks/useScreens';

/**
 * Closes the sheet once `content` is empty. A sheet that is closing or covered keeps its last
 * content, so that it does not change shape as it leaves. `content` must be referentially stable.
 */
export function useSheetContent<TContent>(content: TContent, isEmpty: boolean): TContent {
  const { closeScreen } = useScreens();
  const isFocused = useIsFocused();
  const [shownContent, setShownContent] = useState(content);
  if (isFocused && !isEmpty && shownContent !== content) setShownContent(content);

  useEffect(() => {
    if (isEmpty && isFocused) closeScreen();
  }, [isEmpty, isFocused, closeScreen]);

  return shownContent;
}
