import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { TickCircle } from '@/components/items/TickCircle';
import { AppText } from '@/components/text/AppText';
import type { IOccurrence } from '@/lib/types/occurrences';

// A time is never cut, and at this scale the longest range still fits a 320-point row.
const MAX_TIME_FONT_SCALE = 1.5;

interface IItemRowLayoutProps {
  item: IOccurrence;
  /** The screen reader name. */
  label: string;
  timeText: string;
  /** How many more items share the row. */
  otherCount?: number;
  /** Keeps to one line. Otherwise the time moves below a title that leaves it no room. */
  isCompact?: boolean;
  isPast?: boolean;
  onPress: () => void;
}

/** A tick circle, a title and a time. A calendar event or a preview has an icon and no circle. */
export function ItemRowLayout({
  item,
  label,
  timeText,
  otherCount = 0,
  isCompact,
  isPast,
  onPress
}: IItemRowLayoutProps): ReactElement {
  const isDimmed = isPast || item.isPreview;
  return (
    <View className={`flex-row ${isCompact ? 'min-h-11' : 'min-h-[50px] grow'}`}>
      {item.isEditable ? (
        <TickCircle item={item} />
      ) : (
        <View className="w-12 items-center justify-center">
          <AppIcon
            name={item.isPreview ? 'repeat' : 'event'}
            color={item.isPreview ? 'separator' : item.color}
          />
        </View>
      )}
      <Touchable
        aria-label={label}
        className={`flex-1 flex-row items-center gap-x-2 pr-3 ${isCompact ? '' : 'flex-wrap content-center justify-between'}`}
        onPress={onPress}
      >
        <AppText
          variant="row"
          color={isDimmed ? 'secondary' : 'text'}
          numberOfLines={1}
          className="shrink"
        >
          {item.title}
        </AppText>
        {otherCount > 0 && (
          <AppText variant="subtitle" color="secondary" className="shrink-0">
            {`+${otherCount}`}
          </AppText>
        )}
        <AppText
          variant="label"
          color={isDimmed ? 'secondary' : item.color}
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          className={isCompact ? 'ml-auto shrink-0' : undefined}
        >
          {timeText}
        </AppText>
      </Touchable>
    </View>
  );
}
