import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import type { IOccurrence } from '@/lib/types/occurrences';
import { estimateTextWidthEm } from '@/utils/textWidth';

const LINE_HEIGHT_EM = 1.15;
const TIME_FONT_RATIO = 0.86;

// Wrapping at words leaves part of each line empty.
const TWO_LINE_CAPACITY = 1.85;

interface IShareRowProps {
  item: IOccurrence;
  width: number;
  height: number;
  fontSize: number;
}

export function ShareRow({ item, width, height, fontSize }: IShareRowProps): ReactElement {
  const { formatTimes } = useLocalizer();
  const { palette } = useTheme();
  const times = formatTimes(item);
  const gap = fontSize / 2;

  // A title is never cut: it shrinks on one line, or wraps to two, whichever keeps it larger.
  const titleWidth = width - 3 * gap - estimateTextWidthEm(times) * fontSize * TIME_FONT_RATIO;
  const oneLineFontSize = titleWidth / estimateTextWidthEm(item.title);
  const twoLineFontSize = Math.min(
    oneLineFontSize * TWO_LINE_CAPACITY,
    height / (2 * LINE_HEIGHT_EM)
  );
  const titleFontSize = Math.min(fontSize, Math.max(oneLineFontSize, twoLineFontSize));

  return (
    <View className="flex-row items-center" style={{ width, height, gap }}>
      <View
        className="rounded-full"
        style={{ width: gap, height: gap, backgroundColor: palette[item.color] }}
      />
      <AppText
        variant="subtitle"
        allowFontScaling={false}
        className="flex-1"
        style={{ fontSize: titleFontSize, lineHeight: titleFontSize * LINE_HEIGHT_EM }}
      >
        {item.title}
      </AppText>
      <AppText
        variant="label"
        color={item.color}
        allowFontScaling={false}
        style={{ fontSize: fontSize * TIME_FONT_RATIO }}
      >
        {times}
      </AppText>
    </View>
  );
}
