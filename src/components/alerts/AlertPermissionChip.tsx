import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dismissedAlertProblemAtom, reportedAlertProblemAtom } from '@/atoms/alerts';
import { Chip } from '@/components/buttons/Chip';
import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { fixAlertProblem } from '@/services/alerts/alertService';

/** Says that upcoming alerts cannot ring on time, and leads to the fix. Its cross is a second target. */
export function AlertPermissionChip(): ReactElement | null {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const problem = useAtomValue(reportedAlertProblemAtom);
  const dismissProblem = useSetAtom(dismissedAlertProblemAtom);

  if (!problem) return null;
  return (
    <View className="max-w-full justify-center">
      <Chip
        label={getText(problem === 'inexact' ? 'alerts.chipLate' : 'alerts.chipOff')}
        leadingIcon="alertOff"
        icon="close"
        color="orange"
        onPress={() => fixAlertProblem(runtime)}
      />
      <Touchable
        aria-label={getText('alerts.hideChip')}
        className="absolute -right-1.5 h-11 w-11"
        onPress={() => dismissProblem(problem)}
      />
    </View>
  );
}
