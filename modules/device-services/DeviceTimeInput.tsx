import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { ITimeInputProps } from '@/lib/types/ITimeInputProps';

/** The system's time picker. It runs in UTC, so the device's zone cannot shift a floating time. */
export function DeviceTimeInput({ label, minuteOfDay, onChange }: ITimeInputProps): ReactElement {
  const { formatLocale, formatTime, uses24HourClock } = useLocalizer();
  const { palette, scheme } = useTheme();

  const pickerProps = {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2024, 0, 1, 0, minuteOfDay)),
    onValueChange: (_: unknown, date: Date) =>
      onChange(date.getUTCHours() * MINUTES_PER_HOUR + date.getUTCMinutes())
  };

  function handleOpenDialog(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock });
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        locale={`${formatLocale}@hours=${uses24HourClock ? 'h23' : 'h12'}`}
        themeVariant={scheme}
        accentColor={palette.accent}
      />
    );
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={formatTime(minuteOfDay)}
      className="min-h-11 min-w-11 items-end justify-center"
      onPress={handleOpenDialog}
    >
      <AppText variant="label" color="accent">
        {formatTime(minuteOfDay)}
      </AppText>
    </Touchable>
  );
}
