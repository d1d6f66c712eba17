import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { useDay } from '@/hooks/useDay';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { TDayKey } from '@/lib/types/calendar';
import { copyDay } from '@/services/month/copyDay';

interface ICopyDayControlsProps {
  sourceDayKey: TDayKey;
  /** Null while no copy is being prepared. */
  targetDayKeys: TDayKey[] | null;
  onChangeTargets: (targetDayKeys: TDayKey[] | null) => void;
}

export function CopyDayControls({
  sourceDayKey,
  targetDayKeys,
  onChangeTargets
}: ICopyDayControlsProps): ReactElement | null {
  const runtime = useRuntime();
  const { getText, formatDay } = useLocalizer();
  const items = useDay(sourceDayKey);
  const editAndClose = useEditAndClose();
  const date = formatDay(sourceDayKey, 'dayMonth');

  if (items.length === 0) return null;
  if (!targetDayKeys)
    return (
      <PillButton
        label={getText('calendar.copyDay', { date })}
        onPress={() => onChangeTargets([])}
      />
    );
  return (
    <View className="gap-2">
      <AppText role="status" variant="subtitle" color="secondary" className="text-center">
        {getText('calendar.copyHint', { date })}
      </AppText>
      <View className="flex-row gap-2">
        <PillButton label={getText('common.cancel')} onPress={() => onChangeTargets(null)} />
        <PillButton
          className="flex-1"
          tone="primary"
          label={getText('calendar.copyConfirm', { count: targetDayKeys.length })}
          isDisabled={targetDayKeys.length === 0}
          onPress={() => editAndClose(() => copyDay(runtime, sourceDayKey, targetDayKeys))}
        />
      </View>
    </View>
  );
}
