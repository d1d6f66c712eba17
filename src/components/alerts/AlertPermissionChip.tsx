import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { alertStatusAtom, isAlertChipDismissedAtom, isAlertChipShownAtom } from '@/atoms/alerts';
import { AppIcon } from '@/components/AppIcon';
import { Chip } from '@/components/buttons/Chip';
import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { requestAlertPermission } from '@/services/alerts/alertService';

/** Says that upcoming alerts cannot ring, and leads to the fix. It is absent otherwise. */
export function AlertPermissionChip(): ReactElement | null {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const isShown = useAtomValue(isAlertChipShownAtom);
  const setIsDismissed = useSetAtom(isAlertChipDismissedAtom);

  function handleFix(): void {
    if (runtime.store.get(alertStatusAtom)?.permission === 'denied')
      void runtime.platform.notifier.openSystemSettings();
    else void requestAlertPermission(runtime);
  }

  if (!isShown) return null;
  return (
    <View className="max-w-full flex-row items-center">
      <View className="shrink">
        <Chip
          label={getText('alerts.chipOff')}
          icon="alertOff"
          color="orange"
          onPress={handleFix}
        />
      </View>
      <Touchable
        aria-label={getText('alerts.hideChip')}
        className="-my-1.5 h-11 w-11 justify-center pl-2"
        onPress={() => setIsDismissed(true)}
      >
        <AppIcon name="close" size={16} color="secondary" />
      </Touchable>
    </View>
  );
}
