import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { useEditAndClose } from '@/hooks/useEditAndClose';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { TDayKey } from '@/lib/types/calendar';
import { copyDay } from '@/services/month/copyDay';

/** A copy that is being prepared. Its source is fixed, whereas the selected day follows midnight. */
export interface ICopyDraft {
  sourceDayKey: TDayKey;
  targetDayKeys: TDayKey[];
}

interface ICopyDayControlsProps extends ICopyDraft {
  onCopied: () => void;
  onCancel: () => void;
}

export function CopyDayControls({
  sourceDayKey,
  targetDayKeys,
  onCopied,
  onCancel
}: ICopyDayControlsProps): ReactElement {
  const runtime = useRuntime();
  const { getText, formatDay } = useLocalizer();
  const editAndClose = useEditAndClose(onCopied);

  return (
    <>
      <View className="min-h-[50px] justify-center">
        <AppText role="status" variant="subtitle" color="secondary" className="text-center">
          {getText('calendar.copyHint', { date: formatDay(sourceDayKey, 'dayMonth') })}
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <PillButton label={getText('common.cancel')} onPress={onCancel} />
        <PillButton
          className="flex-1"
          tone="primary"
          label={getText('calendar.copyConfirm', { count: targetDayKeys.length })}
          isDisabled={targetDayKeys.length === 0}
          onPress={() => editAndClose(() => copyDay(runtime, sourceDayKey, targetDayKeys))}
        />
      </View>
    </>
  );
}
