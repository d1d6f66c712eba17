import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { listHourLabels } from '@/utils/dial/hourMarks';
import { clampNumber } from '@/utils/numbers';

// The size is in dial units. A small dial enlarges it towards `minPoints`, as far as its margin allows.
const FONT_SIZE = { base: 10, max: 15, minPoints: 9 };
const PERIOD_FONT_RATIO = 0.75;

/** Its parent centers each label on the dial. `scale` is the number of points per dial unit. */
export const HourLabels = memo(function HourLabels({ scale }: { scale: number }): ReactElement {
  const localizer = useLocalizer();
  const fontSize = clampNumber(FONT_SIZE.minPoints, FONT_SIZE.base * scale, FONT_SIZE.max * scale);
  const textProps = { variant: 'label', color: 'secondary', allowFontScaling: false } as const;
  return (
    <>
      {listHourLabels(localizer).map(({ hour, text, period, x, y }) => (
        <AppText
          key={hour}
          {...textProps}
          style={{
            position: 'absolute',
            fontSize,
            textAlign: 'center',
            transform: [{ translateX: x * scale }, { translateY: y * scale }]
          }}
        >
          {text}
          {period && (
            <AppText {...textProps} style={{ fontSize: fontSize * PERIOD_FONT_RATIO }}>
              {period}
            </AppText>
          )}
        </AppText>
      ))}
    </>
  );
});
