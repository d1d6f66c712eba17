import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { getNoteAtom } from '@/atoms/days';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';

/** The start of the selected day's note. Collapsed, it is the icon alone. */
export function NotePreview({ isCollapsed }: { isCollapsed?: boolean }): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const label = useAtomValue(getNoteAtom(dayKey)).text || getText('note.add');

  return (
    <Touchable
      aria-label={label}
      className="min-h-11 max-w-full shrink flex-row items-center gap-2 px-4"
      onPress={() => openScreen(ERoute.DAY_NOTE, { dayKey })}
    >
      <AppIcon name="note" size={16} color="secondary" />
      {!isCollapsed && (
        <AppText variant="subtitle" color="secondary" numberOfLines={1} className="shrink">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
