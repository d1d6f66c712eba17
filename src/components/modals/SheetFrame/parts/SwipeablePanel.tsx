import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { Modalize, type ModalizeProps } from 'react-native-modalize';

import { type IDiscardGuard, useIsGuarding } from '@/hooks/useDiscardGuard';
import { useSwipeToClose } from '@/hooks/useSwipeToClose';

interface ISwipeablePanelProps extends ModalizeProps {
  discardGuard?: IDiscardGuard;
  onClose: () => void;
}

/** An open Modalize that calls `onClose` for a swipe down. A change of the guard renders it alone. */
export function SwipeablePanel({
  discardGuard,
  onClose,
  ...modalizeProps
}: ISwipeablePanelProps): ReactElement {
  const swipeProps = useSwipeToClose(useIsGuarding(discardGuard), onClose);
  const modalizeRef = useRef<Modalize>(null);

  useLayoutEffect(() => modalizeRef.current?.open(), []);

  return <Modalize ref={modalizeRef} {...modalizeProps} {...swipeProps} />;
}
