import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';
import { TITLE_LINE_HEIGHT_EM } from '@/lib/constants/dial';
import type { TItemColor } from '@/lib/constants/palettes';
import type { TAppearance } from '@/lib/types/dial';
import { getTitleColor } from '@/utils/dial/shapeStyles';
import type { ITitleLayout } from '@/utils/dial/titles/titleLayout';
import { areValuesEqual } from '@/utils/json';

// Keeps rounding errors from wrapping a line early, in dial units.
const WRAP_TOLERANCE = 2;

// iOS takes a tight line's missing height from the top, where the view would clip accents.
const VERTICAL_PADDING_EM = Platform.OS === 'ios' ? 0.25 : 0;

interface IDialTitleProps {
  layout: ITitleLayout | null;
  color: TItemColor;
  appearance: TAppearance;
  scale: number;
  testID?: string;
}

/** Its parent centers it on the dial, and a transform moves it from there. */
export const DialTitle = memo(function DialTitle({
  layout,
  color,
  appearance,
  scale,
  testID
}: IDialTitleProps): ReactElement | null {
  const { scheme } = useTheme();
  if (!layout) return null;

  const { text, fontSize, letterSpacing, lineCount, width, center, rotation } = layout;
  const ringSide = center.x < 0 ? 'left' : 'right';
  return (
    <AppText
      testID={testID}
      variant="label"
      numberOfLines={lineCount}
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={{
        position: 'absolute',
        width: lineCount > 1 ? (width + WRAP_TOLERANCE) * scale : undefined,
        paddingVertical: VERTICAL_PADDING_EM * fontSize * scale,
        color: getTitleColor(color, appearance, scheme),
        fontSize: fontSize * scale,
        lineHeight: TITLE_LINE_HEIGHT_EM * fontSize * scale,
        letterSpacing: letterSpacing * scale,
        textAlign: rotation === 0 ? 'center' : ringSide,
        transform: [
          { translateX: center.x * scale },
          { translateY: center.y * scale },
          { rotate: `${rotation.toFixed(4)}rad` }
        ]
      }}
    >
      {text}
    </AppText>
  );
}, areValuesEqual);
