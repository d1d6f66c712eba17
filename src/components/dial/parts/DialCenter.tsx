import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { dragPreviewAtom } from '@/atoms/dial';
import { Touchable } from '@/components/buttons/Touchable';
import { FigureText } from '@/components/dial/FigureText';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { createDayReader } from '@/services/days';
import { describeDay, describeDrag } from '@/utils/dial/centerContent';
import { getBoxAround } from '@/utils/dial/viewCoordinates';
import { findCurrentTask, findNextItem } from '@/utils/items/dayFocus';
import { isTask } from '@/utils/items/itemTimes';

// In dial units. A box of this size stays inside the third ring.
const BOX = { width: 156, height: 104 };
const MIN_FONT_SIZE = 10;
const MIN_TWO_LINE_SCALE = 0.65;
const MIN_DETAIL_SCALE = 0.6;
const MAX_OVERFLOW_TITLES = 5;

interface IDialCenterProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  /** The items that fit on no ring. */
  overflow: IOccurrence[];
  scale: number;
}

export function DialCenter({ dayKey, items, overflow, scale }: IDialCenterProps): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { openScreen } = useScreens();
  const clock = useAtomValue(clockAtom);
  const drag = useAtomValue(dragPreviewAtom);

  const { item, figure, detail } = drag
    ? describeDrag(drag.item, drag.times, localizer)
    : describeDay(dayKey, items, clock, localizer, createDayReader(runtime));
  const tasks = dayKey === clock.todayKey ? items.filter(isTask) : [];
  const actionTask = findCurrentTask(tasks, clock) ?? findNextItem(tasks, clock);

  const getFontSize = (units: number): { fontSize: number } => ({
    fontSize: Math.max(units * scale, MIN_FONT_SIZE)
  });

  const titleLineCount = overflow.length > 0 || scale < MIN_TWO_LINE_SCALE ? 1 : 2;
  const summary = (
    <>
      {item && (
        <AppText
          variant="label"
          color={item.color}
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={1.15}
          className="max-w-[80%] text-center"
          style={getFontSize(15.5)}
        >
          {item.title}
        </AppText>
      )}
      {figure && <FigureText text={figure} maxWidth={BOX.width} scale={scale} />}
      {detail && (items.length === 0 || scale >= MIN_DETAIL_SCALE) && (
        <AppText
          variant="message"
          color="secondary"
          numberOfLines={overflow.length > 0 ? 1 : 2}
          maxFontSizeMultiplier={1.15}
          className="max-w-[96%]"
          style={getFontSize(items.length > 0 ? 12 : 14.5)}
        >
          {detail}
        </AppText>
      )}
    </>
  );

  return (
    <View
      className="absolute justify-center"
      style={getBoxAround({ x: 0, y: 0 }, BOX.width, BOX.height, scale)}
    >
      {actionTask ? (
        <Touchable
          testID="dial-center"
          className="items-center"
          onPress={() => openScreen(ERoute.ITEM_ACTIONS, { itemId: actionTask.id })}
        >
          {summary}
        </Touchable>
      ) : (
        <View testID="dial-center" className="items-center">
          {summary}
        </View>
      )}
      {overflow.length > 0 && (
        <Touchable
          className="-mb-5 min-h-11 items-center pt-1"
          onPress={() =>
            openScreen(ERoute.ITEM_CHOOSER, { dayKey, itemIds: overflow.map(({ id }) => id) })
          }
        >
          <AppText
            variant="label"
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            className="max-w-[80%]"
            style={getFontSize(12)}
          >
            {localizer.getText('dial.overflow', {
              count: overflow.length,
              titles: localizer.formatTitles(overflow.slice(0, MAX_OVERFLOW_TITLES))
            })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
