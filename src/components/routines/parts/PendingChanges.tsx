import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { TDayKey } from '@/lib/types/calendar';
import { applyPendingChanges } from '@/services/routines/routineEdits';
import { describePendingChange } from '@/utils/routines/describeRoutine';
import type { IRoutineOverview } from '@/utils/routines/pendingChanges';

interface IPendingChangesProps {
  routine: IRoutineOverview;
  todayKey: TDayKey;
}

/** Says when each held-back change starts, beside a button that applies them now. */
export function PendingChanges({ routine, todayKey }: IPendingChangesProps): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { id, pendingChanges } = routine;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-1">
      <View className="shrink">
        {pendingChanges.map((change) => (
          <AppText key={change.fromDayKey} variant="subtitle">
            {describePendingChange(change, todayKey, localizer)}
          </AppText>
        ))}
      </View>
      <Chip
        label={localizer.getText('routines.applyNow')}
        color="accent"
        onPress={() => applyPendingChanges(runtime, id, pendingChanges)}
      />
    </View>
  );
}
