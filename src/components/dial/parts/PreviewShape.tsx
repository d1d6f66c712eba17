import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { draftPreviewAtom, dragPreviewAtom } from '@/atoms/dial';
import { DialCanvas } from '@/components/dial/DialCanvas';
import { ItemShape } from '@/components/dial/ItemShape';
import { useTheme } from '@/hooks/useTheme';
import type { TDayKey } from '@/lib/types/calendar';
import { buildShape } from '@/utils/dial/shapeStyles';

/** Draws the held item, or the open editor's draft, on a layer of its own. */
export function PreviewShape({ dayKey }: { dayKey: TDayKey }): ReactElement | null {
  const { palette } = useTheme();
  const drag = useAtomValue(dragPreviewAtom);
  const draft = useAtomValue(draftPreviewAtom);

  if (drag) {
    return (
      <DialCanvas>
        <ItemShape
          {...drag.times}
          title={drag.item.title}
          color={drag.item.color}
          ringIndex={drag.ringIndex}
          state="current"
        />
      </DialCanvas>
    );
  }

  if (draft?.dayKey !== dayKey) return null;
  return (
    <DialCanvas>
      <Path
        testID="ghost-arc"
        d={buildShape(draft, 0, 'upcoming').path}
        fill={palette[draft.color]}
        fillOpacity={0.6}
        stroke={palette.text}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
    </DialCanvas>
  );
}
