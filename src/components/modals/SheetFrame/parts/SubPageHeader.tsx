import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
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
  const { getText } = useLocalizer();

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
    <RoundButton
      icon="check"
      tone="primary"
      label={getText('subPage.confirm')}
      isDisabled={isConfirmDisabled}
      onPress={onConfirm}
    />
  );
  return <SheetHeader title={title} action={confirmButton} onClose={onClose} />;
}
