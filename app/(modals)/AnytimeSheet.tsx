import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { getOpenUntimedIdsAtom } from '@/atoms/days';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { AnytimeRow } from '@/components/replanning/AnytimeRow';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useSheetContent } from '@/hooks/replanning/useSheetContent';
import { useLocalizer } from '@/hooks/useLocalizer';

// A sheet's content is not virtualized, so a long list is mounted a page at a time.
const PAGE_SIZE = 30;

/** Every item with no time that is open on the selected day. */
export function AnytimeSheet(): ReactElement {
  const { getText } = useLocalizer();
  const openIds = useAtomValue(getOpenUntimedIdsAtom(useAtomValue(selectedDayKeyAtom)));
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const itemIds = useSheetContent(openIds, openIds.length === 0);

  return (
    <SheetFrame title={getText('anytime.title')}>
      <RowGroup>
        {itemIds.slice(0, rowCount).map((itemId) => (
          <AnytimeRow key={itemId} itemId={itemId} />
        ))}
        {itemIds.length > rowCount && (
          <Row
            label={getText('anytime.showMore')}
            labelColor="accent"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </SheetFrame>
  );
}
