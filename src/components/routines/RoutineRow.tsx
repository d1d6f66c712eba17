import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { createNextInstanceDayAtom } from '@/atoms/nextInstance';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeSchedule, isNextDayShown } from '@/utils/routines/describeRoutine';
import { isRunningOn } from '@/utils/routines/instances';
import type { IRoutineOverview } from '@/utils/routines/pendingChanges';

import { PendingChanges } from './parts/PendingChanges';
import { WeekdayBadges } from './parts/WeekdayBadges';

interface IRoutineRowProps {
  routine: IRoutineOverview;
  onPress: () => void;
}

export function RoutineRow({ routine, onPress }: IRoutineRowProps): ReactElement {
  const localizer = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);
  const nextDayAtom = useMemo(
    () =>
      isNextDayShown(routine, todayKey) ? createNextInstanceDayAtom(routine) : atom(undefined),
    [routine, todayKey]
  );
  const nextDayKey = useAtomValue(nextDayAtom);
  const { title, times, repeat, pendingChanges } = routine;
  const isRunning = isRunningOn(routine, todayKey);
  const color = isRunning ? routine.color : 'secondary';

  return (
    <View>
      <Touchable className="gap-1.5 px-4 py-3" onPress={onPress}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="row" color={isRunning ? 'text' : 'secondary'} className="shrink">
            {title}
          </AppText>
          <AppText variant="label" color={color}>
            {localizer.formatTimes(times)}
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          {repeat.type === 'weekly' && <WeekdayBadges weekdays={repeat.weekdays} color={color} />}
          {describeSchedule({ ...routine, nextDayKey }, todayKey, localizer).map((phrase) => (
            <AppText key={phrase} variant="subtitle" color="secondary" className="shrink">
              {phrase}
            </AppText>
          ))}
        </View>
      </Touchable>
      {pendingChanges.length > 0 && <PendingChanges routine={routine} todayKey={todayKey} />}
    </View>
  );
}
