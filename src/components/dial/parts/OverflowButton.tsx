import type { ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { scaleFontSize } from '@/utils/dial/fontSizes';
import { getBoxAround } from '@/utils/dial/viewCoordinates';

import { MAX_CENTER_FONT_SCALE } from './CenterText';

// In dial units. The label lies at the bottom of the center.
const LABEL = { center: { x: 0, y: 47 }, width: 92 };
const MAX_LISTED_TITLES = 5;

interface IOverflowButtonProps {
  dayKey: TDayKey;
  /** The items that fit on no ring. */
  items: IOccurrence[];
  scale: number;
}

export function OverflowButton({ dayKey, items, scale }: IOverflowButtonProps): ReactElement {
  const { getText, formatTitles } = useLocalizer();
  const { openScreen } = useScreens();
  return (
    <Touchable
      className="absolute items-center justify-center"
      style={getBoxAround(LABEL.center, LABEL.width, TOUCH_TARGET_SIZE / scale, scale)}
      onPress={() =>
        openScreen(ERoute.ITEM_CHOOSER, { dayKey, itemIds: items.map(({ id }) => id) })
      }
    >
      <AppText
        variant="label"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}
        style={{ fontSize: scaleFontSize(11.5, 10, scale) * scale }}
      >
        {getText('dial.overflow', {
          count: items.length,
          titles: formatTitles(items.slice(0, MAX_LISTED_TITLES))
        })}
      </AppText>
    </Touchable>
  );
}
