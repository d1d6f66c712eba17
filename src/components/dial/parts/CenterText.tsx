import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { draggedArcAtom, draggedWhenAtom } from '@/atoms/dial';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeDrag, type ICenterContent } from '@/utils/dial/centerContent';
import { scaleFontSize } from '@/utils/dial/fontSizes';

import { FigureText } from './FigureText';

// The figure lies on the center's diameter, so it can be wider than the other lines. In dial units.
const FIGURE_WIDTH = 128;

/** The center's space is fixed, so it follows the system's text size only this far. */
export const MAX_CENTER_FONT_SCALE = 1.2;

interface ICenterTextProps {
  content: ICenterContent;
  /** The number of lines that the heading or the detail can take. */
  maxLineCount: number;
  scale: number;
}

/** Shows `content`, or the dragged times. It is the only component that renders on a step of a drag. */
export function CenterText({ content, maxLineCount, scale }: ICenterTextProps): ReactElement {
  const localizer = useLocalizer();
  const draggedArc = useAtomValue(draggedArcAtom);
  const draggedWhen = useAtomValue(draggedWhenAtom);

  const { heading, figure, detail } =
    draggedArc && draggedWhen ? describeDrag(draggedArc, draggedWhen, localizer) : content;
  const textProps = { numberOfLines: maxLineCount, maxFontSizeMultiplier: MAX_CENTER_FONT_SCALE };
  return (
    <>
      {heading?.title ? (
        <AppText
          variant="label"
          color={heading.color}
          {...textProps}
          style={{ fontSize: scaleFontSize(14, 11, scale) * scale, textAlign: 'center' }}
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
    </>
  );
}
