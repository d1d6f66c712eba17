import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { draggedArcAtom, draggedWhenAtom } from '@/atoms/dial';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeDrag, type ICenterContent } from '@/utils/dial/centerContent';
import { scaleFontSize } from '@/utils/dial/fontSizes';

import { FigureText } from './FigureText';

// The figure lies on the center's diameter, so it can be wider than the other lines. In dial units.
const FIGURE_WIDTH = 128;
const HEADING = { width: 108, lineHeightEm: 1.25 };

const MIN_TWO_LINE_SCALE = 0.75;
const MAX_HINT_LINE_COUNT = 3;

/** The center's space is fixed, so it follows the system's text size only this far. */
export const MAX_CENTER_FONT_SCALE = 1.2;

interface ICenterTextProps {
  content: ICenterContent;
  /** Keeps each text to one line, which leaves room below. */
  isCompact?: boolean;
  scale: number;
}

/** Shows `content`, or the dragged times. It is the only component that renders on a step of a drag. */
export function CenterText({ content, isCompact, scale }: ICenterTextProps): ReactElement {
  const localizer = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const draggedArc = useAtomValue(draggedArcAtom);
  const draggedWhen = useAtomValue(draggedWhenAtom);

  const { heading, figure, detail } =
    draggedArc && draggedWhen ? describeDrag(draggedArc, draggedWhen, localizer) : content;
  const headingFontSize = scaleFontSize(14, 10, scale) * scale;
  const headingLineCount = scale / fontScale < MIN_TWO_LINE_SCALE ? 1 : 2;
  const lineCount = heading ? headingLineCount : MAX_HINT_LINE_COUNT;
  const textProps = {
    numberOfLines: isCompact ? 1 : lineCount,
    maxFontSizeMultiplier: MAX_CENTER_FONT_SCALE
  };
  return (
    <View className="shrink-0 items-center self-stretch">
      {heading?.title ? (
        <AppText
          variant="label"
          color={heading.color}
          {...textProps}
          style={{
            maxWidth: HEADING.width * scale,
            fontSize: headingFontSize,
            lineHeight: HEADING.lineHeightEm * headingFontSize,
            textAlign: 'center'
          }}
        >
          {heading.title}
        </AppText>
      ) : null}
      {figure && <FigureText text={figure} maxWidth={FIGURE_WIDTH} scale={scale} />}
      {detail && (
        <AppText
          variant="message"
          color="secondary"
          {...textProps}
          style={{ fontSize: scaleFontSize(figure ? 12.5 : 14, 10, scale) * scale }}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
}
