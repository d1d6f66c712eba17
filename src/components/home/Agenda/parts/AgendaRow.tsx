import type { ReactElement } from 'react';

import { ItemRowLayout } from '@/components/items/ItemRowLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IAgendaRow } from '@/utils/home/agendaRows';

interface IAgendaRowProps extends IAgendaRow {
  /** The dial's day. An item of another day also gives its weekday. */
  dayKey: TDayKey;
}

export function AgendaRow({ dayKey, item, dueIds }: IAgendaRowProps): ReactElement {
  const { getText, formatTime, formatDay } = useLocalizer();
  const { openItem, openScreen } = useScreens();

  const isDue = dueIds.length > 0;
  const otherCount = Math.max(0, dueIds.length - 1);
  const startTime = formatTime(item.startMin);
  const time =
    item.dayKey === dayKey
      ? startTime
      : getText('home.weekdayTime', {
          weekday: formatDay(item.dayKey, 'weekdayShort'),
          time: startTime
        });
  const title = otherCount > 0 ? `${item.title} +${otherCount}` : item.title;
  const timeText = isDue ? getText('home.dueTime', { time }) : time;

  function handlePress(): void {
    if (otherCount > 0) openScreen(ERoute.ITEM_CHOOSER, { dayKey, itemIds: dueIds });
    else openItem(item);
  }

  return (
    <ItemRowLayout
      isCompact
      item={item}
      label={getText(isDue ? 'home.dueRow' : 'home.nextRow', { title, time: timeText })}
      timeText={timeText}
      otherCount={otherCount}
      onPress={handlePress}
    />
  );
}
