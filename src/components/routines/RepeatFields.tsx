import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { createRepeatExceptionsAtom } from '@/atoms/repeatExceptions';
import { Chip } from '@/components/buttons/Chip';
import { AppText } from '@/components/text/AppText';
import { ChipRow } from '@/components/views/ChipRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TColorToken } from '@/lib/constants/palettes';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRepeatValue } from '@/lib/types/drafts';
import type { TRepeat } from '@/lib/types/repeats';
import { describeNextDates } from '@/utils/routines/describeRepeat';
import type { IRoutineReference } from '@/utils/routines/instances';
import {
  applyRepeatPreset,
  getRepeatPreset,
  REPEAT_PRESETS,
  type TRepeatPreset
} from '@/utils/routines/repeatPresets';
import { getRepeatError } from '@/utils/routines/repeatValue';

import { CycleGroup } from './parts/CycleGroup';
import { DateLimitsGroup } from './parts/DateLimitsGroup';
import type { IPatternProps } from './parts/IPatternProps';
import { MonthlyGroup } from './parts/MonthlyGroup';
import { WeeklyGroup } from './parts/WeeklyGroup';

const COMPLETE_PRESETS: TRepeatPreset[] = ['never', 'daily', 'weekdays'];

interface IRepeatFieldsProps {
  value: IRepeatValue;
  /** The next dates follow its skipped, moved and started instances. */
  routine: IRoutineReference;
  /** The day that a newly chosen repeat starts from. */
  startDayKey: TDayKey;
  color?: TColorToken;
  /** Offers "Never". */
  isOptional?: boolean;
  /** A paused routine has no next dates. */
  isPaused?: boolean;
  onChange: (value: IRepeatValue) => void;
  /** Called after `onChange` for a preset that needs no further input. */
  onPresetPick?: (value: IRepeatValue) => void;
}

function PatternGroup({ repeat, ...groupProps }: IPatternProps<TRepeat>): ReactElement {
  if (repeat.type === 'weekly') return <WeeklyGroup repeat={repeat} {...groupProps} />;
  if (repeat.type === 'cycle') return <CycleGroup repeat={repeat} {...groupProps} />;
  return <MonthlyGroup repeat={repeat} {...groupProps} />;
}

/** Edits a repeat: its type, its days, From and Until. A line below gives the next dates. */
export function RepeatFields({
  value,
  routine,
  startDayKey,
  color = 'accent',
  isOptional,
  isPaused,
  onChange,
  onPresetPick
}: IRepeatFieldsProps): ReactElement {
  const localizer = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);
  const { id, times } = routine;
  const getExceptions = useAtomValue(useMemo(() => createRepeatExceptionsAtom(id), [id]));
  const { getText, firstWeekday } = localizer;
  const { repeat, untilDayKey } = value;
  const selectedPreset = getRepeatPreset(repeat);
  const hasDates = repeat !== null && getRepeatError(value) === null && !isPaused;
  const nextDates = hasDates
    ? describeNextDates(value, todayKey, localizer, getExceptions({ times, repeat, untilDayKey }))
    : null;
  useAnnouncement(nextDates);

  function handlePickPreset(preset: TRepeatPreset): void {
    const nextRepeat = applyRepeatPreset(repeat, preset, { startDayKey, todayKey, firstWeekday });
    const nextValue = { repeat: nextRepeat, untilDayKey: nextRepeat ? untilDayKey : null };
    onChange(nextValue);
    if (COMPLETE_PRESETS.includes(preset)) onPresetPick?.(nextValue);
  }

  return (
    <View>
      <ChipRow role="radiogroup" aria-label={getText('repeat.title')}>
        {REPEAT_PRESETS.filter((preset) => isOptional || preset !== 'never').map((preset) => (
          <Chip
            key={preset}
            role="radio"
            aria-checked={preset === selectedPreset}
            label={getText(`repeat.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => handlePickPreset(preset)}
          />
        ))}
      </ChipRow>
      {repeat && (
        <View className="gap-3">
          <PatternGroup
            repeat={repeat}
            color={color}
            onChange={(nextRepeat) => onChange({ repeat: nextRepeat, untilDayKey })}
          />
          <DateLimitsGroup
            repeat={repeat}
            untilDayKey={untilDayKey}
            todayKey={todayKey}
            onChange={onChange}
          />
          {nextDates !== null && (
            <AppText
              aria-live="polite"
              variant="subtitle"
              color="secondary"
              className="min-h-10 px-4"
            >
              {nextDates}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
