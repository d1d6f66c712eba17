import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dismissedAlertProblemAtom, reportedAlertProblemAtom } from '@/atoms/alerts';
import { AppIcon } from '@/components/AppIcon';
import { Chip } from '@/components/buttons/Chip';
import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { fixAlertProblem } from '@/services/alerts/alertService';

/** Says that upcoming alerts cannot ring on time, and leads to the fix. It is absent otherwise. */
export function AlertPermissionChip(): ReactElement | null {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const problem = useAtomValue(reportedAlertProblemAtom);
  const dismissProblem = useSetAtom(dismissedAlertProblemAtom);

  if (!problem) return null;
  return (
    <View className="max-w-full flex-row items-center">
      <View className="shrink">
        <Chip
          label={getText(problem === 'inexact' ? 'alerts.chipLate' : 'alerts.chipOff')}
          leadingIcon="alertOff"
          color="orange"
          onPress={() => fixAlertProblem(runtime)}
        />
      </View>
      <Touchable
        aria-label={getText('alerts.hideChip')}
        className="-my-1.5 h-11 w-11 justify-center pl-2"
        onPress={() => dismissProblem(problem)}
      >
        <AppIcon name="close" size={16} color="secondary" />
      </Touchable>
    </View>
  );
}
