import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DialFace } from '@/components/dial/DialFace';
import { DialGlow } from '@/components/dial/DialGlow';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { DIAL_SIZE } from '@/lib/constants/dial';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { capitalizeFirstLetter } from '@/utils/descriptions';
import { layOutDial } from '@/utils/dial/dialLayout';
import { estimateTextWidthEm } from '@/utils/textWidth';

// In dial units.
const TITLE_FONT_SIZES = { min: 10.5, max: 11.5 };
const DATE = { width: 124, weekdayFontSize: 26, fontSize: 13 };

interface IShareDialProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  size: number;
}

/** The dial with the date in its center. A picture has no current time, so every arc is solid. */
export function ShareDial({ dayKey, items, size }: IShareDialProps): ReactElement {
  const { formatDay } = useLocalizer();
  const scale = size / DIAL_SIZE;
  const weekday = capitalizeFirstLetter(formatDay(dayKey, 'weekday'));
  const date = formatDay(dayKey, 'dayMonthYear');
  const fitFontSize = (text: string, maxFontSize: number): { fontSize: number } => ({
    fontSize: Math.min(maxFontSize, DATE.width / estimateTextWidthEm(text)) * scale
  });

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <DialGlow center={{ x: 0, y: 0 }} />
      <DialFace entries={layOutDial(items, null, TITLE_FONT_SIZES).entries} scale={scale} />
      <AppText
        variant="display"
        allowFontScaling={false}
        style={fitFontSize(weekday, DATE.weekdayFontSize)}
      >
        {weekday}
      </AppText>
      <AppText
        variant="subtitle"
        color="secondary"
        allowFontScaling={false}
        style={fitFontSize(date, DATE.fontSize)}
      >
        {date}
      </AppText>
    </View>
  );
}
