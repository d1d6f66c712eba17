import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { routineOverviewsAtom } from '@/atoms/routines';
import { RoundButton } from '@/components/buttons/RoundButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { DaysOffGroup } from '@/components/routines/DaysOffGroup';
import { RoutineRow } from '@/components/routines/RoutineRow';
import { RoutineStarters } from '@/components/routines/RoutineStarters';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { IRoutineFields } from '@/lib/types/Routine';
import { hasEditAccess, requestPaywall } from '@/services/purchases/editAccess';

export function RoutinesSheet(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const routines = useAtomValue(routineOverviewsAtom);

  function handleCreate(draft?: Partial<IRoutineFields>): void {
    if (hasEditAccess(runtime)) openScreen(ERoute.ROUTINE_EDITOR, { draft });
    else requestPaywall(runtime);
  }

  const createButton = (
    <RoundButton
      icon="add"
      tone="primary"
      label={getText('common.create')}
      onPress={handleCreate}
    />
  );
  return (
    <SheetFrame
      title={getText('routines.title')}
      headerAction={routines.length > 0 ? createButton : undefined}
    >
      {routines.length === 0 ? (
        <RoutineStarters onCreate={handleCreate} />
      ) : (
        <View className="gap-3">
          <RowGroup>
            {routines.map((routine) => (
              <RoutineRow
                key={routine.id}
                routine={routine}
                onPress={() => openScreen(ERoute.ROUTINE_EDITOR, { routineId: routine.id })}
              />
            ))}
          </RowGroup>
          <DaysOffGroup />
        </View>
      )}
    </SheetFrame>
  );
}
