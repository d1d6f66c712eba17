import { type ChangeEvent, type KeyboardEvent, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { TYPOGRAPHY } from '@/components/text/typography';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { formatTime24 } from '@/i18n/localizer';
import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { ITimeInputProps } from '@/lib/types/ITimeInputProps';

export function BrowserTimeInput({
  label,
  minuteOfDay,
  onChange,
  onSubmit
}: ITimeInputProps): ReactElement {
  const { formatTime } = useLocalizer();
  const { scheme } = useTheme();

  // The input has no value while one of its segments is empty.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setIsIncomplete(target.value === '');
    if (target.value !== '') onChange(Math.floor(target.valueAsNumber / MS_PER_MINUTE));
  }

  // Saving returns focus to the opener, which the same key press would otherwise activate.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    onSubmit?.();
  }

  return (
    <View className="min-h-11 min-w-11 items-end justify-center">
      <AppText aria-hidden variant="label" color="accent">
        {formatTime(minuteOfDay)}
      </AppText>
      <input
        type="time"
        aria-label={label}
        className="time-input"
        style={{ ...TYPOGRAPHY.label, colorScheme: scheme }}
        value={isIncomplete ? '' : formatTime24(minuteOfDay)}
        onChange={handleChange}
        onBlur={() => setIsIncomplete(false)}
        onKeyDown={handleKeyDown}
      />
    </View>
  );
}
