import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useScreens } from '@/hooks/useScreens';

/** Closes the sheet once it `isEmpty` and no other sheet is on top of it. */
export function useAutoClose(isEmpty: boolean): void {
  const { closeScreen } = useScreens();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isEmpty && isFocused) closeScreen();
  }, [isEmpty, isFocused, closeScreen]);
}
