import { atom, useAtomValue, useStore } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import { noteTextAtom } from '@/atoms/home';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { hasToastAtom } from '@/atoms/toasts';
import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';

/** The start of the selected day's note. While a toast shares its row, it is the icon alone. */
export function NotePreview({ isBesideToast }: { isBesideToast: boolean }): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const store = useStore();
  const label = useAtomValue(noteTextAtom) || getText('note.add');
  const isCollapsed = useAtomValue(
    useMemo(() => atom((get) => isBesideToast && get(hasToastAtom)), [isBesideToast])
  );

  return (
    <Touchable
      aria-label={label}
      className="min-h-11 max-w-full shrink flex-row items-center gap-2 px-4"
      onPress={() => openScreen(ERoute.DAY_NOTE, { dayKey: store.get(selectedDayKeyAtom) })}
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
