import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { ConfirmButton } from '@/components/buttons/ConfirmButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTouchShield } from '@/hooks/useTouchShield';

import { SheetHeader } from './SheetHeader';

export interface ISubPage {
  title: string;
  content: ReactNode;
  isConfirmDisabled?: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function SubPageHeader({
  title,
  isConfirmDisabled,
  onClose,
  onConfirm
}: ISubPage): ReactElement {
  useTouchShield();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose])
  );

  const confirmButton = (
    <ConfirmButton labelKey="subPage.confirm" isDisabled={isConfirmDisabled} onPress={onConfirm} />
  );
  return <SheetHeader title={title} action={confirmButton} onClose={onClose} />;
}
