import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { getOpenUntimedIdsAtom } from '@/atoms/days';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { AnytimeRow } from '@/components/replanning/AnytimeRow';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useAutoClose } from '@/hooks/replanning/useAutoClose';
import { useLocalizer } from '@/hooks/useLocalizer';

// A sheet's content is not virtualized, so a long list is mounted a page at a time.
const PAGE_SIZE = 30;

/** Every item with no time that is open on the selected day. */
export function AnytimeSheet(): ReactElement {
  const { getText } = useLocalizer();
  const itemIds = useAtomValue(getOpenUntimedIdsAtom(useAtomValue(selectedDayKeyAtom)));
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  useAutoClose(itemIds.length === 0);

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
