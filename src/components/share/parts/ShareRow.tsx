import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import type { IOccurrence } from '@/lib/types/occurrences';
import { SHARE_ROW_EM } from '@/utils/share/shareLayout';

interface IShareRowProps {
  item: IOccurrence;
  fontSize: number;
}

export function ShareRow({ item, fontSize }: IShareRowProps): ReactElement {
  const { formatTimes } = useLocalizer();
  const { palette } = useTheme();
  const gap = SHARE_ROW_EM.gap * fontSize;
  const lineHeight = SHARE_ROW_EM.lineHeight * fontSize;

  return (
    <View className="flex-row" style={{ gap, paddingVertical: SHARE_ROW_EM.padding * fontSize }}>
      <View
        className="rounded-full"
        style={{
          width: gap,
          height: gap,
          marginTop: (lineHeight - gap) / 2,
          backgroundColor: palette[item.color]
        }}
      />
      <AppText
        variant="subtitle"
        allowFontScaling={false}
        className="flex-1"
        style={{ fontSize, lineHeight }}
      >
        {item.title}
      </AppText>
      <AppText
        variant="label"
        color={item.color}
        allowFontScaling={false}
        style={{ fontSize: fontSize * SHARE_ROW_EM.timeFontSize, lineHeight }}
      >
        {formatTimes(item.when)}
      </AppText>
    </View>
  );
}
