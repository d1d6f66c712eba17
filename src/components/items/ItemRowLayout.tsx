import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { TickCircle } from '@/components/items/TickCircle';
import { AppText } from '@/components/text/AppText';
import type { IOccurrence } from '@/lib/types/occurrences';

interface IItemRowLayoutProps {
  item: IOccurrence;
  /** The screen reader name. */
  label: string;
  timeText: string;
  /** How many more items share the row. */
  otherCount?: number;
  /** Keeps the title to one line. */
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
            color={item.isPreview ? 'hairline' : item.color}
          />
        </View>
      )}
      <Touchable
        aria-label={label}
        className="flex-1 flex-row items-center gap-2 pr-3"
        onPress={onPress}
      >
        <AppText
          variant="row"
          color={isDimmed ? 'secondary' : 'text'}
          numberOfLines={isCompact ? 1 : 2}
          className="min-w-0 shrink"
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
          className="ml-auto max-w-[65%] shrink-0 text-right"
        >
          {timeText}
        </AppText>
      </Touchable>
    </View>
  );
}
