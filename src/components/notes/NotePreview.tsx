import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';

interface INotePreviewProps {
  dayKey: TDayKey;
  noteText: string;
}

export function NotePreview({ dayKey, noteText }: INotePreviewProps): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  return (
    <Touchable
      className="min-h-11 max-w-full shrink flex-row items-center gap-2 px-4"
      onPress={() => openScreen(ERoute.DAY_NOTE, { dayKey })}
    >
      <AppIcon name="note" size={16} color="secondary" />
      <AppText variant="subtitle" color="secondary" numberOfLines={1} className="shrink">
        {noteText || getText('note.add')}
      </AppText>
    </Touchable>
  );
}
