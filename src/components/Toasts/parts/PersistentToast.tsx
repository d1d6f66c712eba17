import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { persistentToastAtom } from '@/atoms/toasts';

import { QuarantineToast, UpdateToast } from './StorageToasts';
import { SyncFailureToast } from './SyncFailureToast';
import { WriteFailureToast } from './WriteFailureToast';

export interface IPersistentToastProps {
  onHeightChange: (height: number) => void;
}

export function PersistentToast({ onHeightChange }: IPersistentToastProps): ReactElement {
  const persistentToast = useAtomValue(persistentToastAtom);
  return (
    <View
      className="max-w-[440px] items-center py-[3px]"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {persistentToast === 'writeFailure' && <WriteFailureToast />}
      {persistentToast === 'syncFailure' && <SyncFailureToast />}
      {persistentToast === 'quarantine' && <QuarantineToast />}
      {persistentToast === 'update' && <UpdateToast />}
    </View>
  );
}
