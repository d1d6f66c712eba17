import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { leftoversAtom } from '@/atoms/replanning';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { AllLeftoversActions } from '@/components/replanning/AllLeftoversActions';
import { LeftoverRow } from '@/components/replanning/LeftoverRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useSheetContent } from '@/hooks/replanning/useSheetContent';
import { useLocalizer } from '@/hooks/useLocalizer';

export function LeftoversSheet(): ReactElement {
  const { getText } = useLocalizer();
  const currentLeftovers = useAtomValue(leftoversAtom);
  const leftovers = useSheetContent(currentLeftovers, currentLeftovers.length === 0);

  return (
    <SheetFrame title={getText('leftovers.title')}>
      <View className="gap-4">
        {leftovers.length > 1 && <AllLeftoversActions items={leftovers} />}
        <RowGroup caption={getText('leftovers.hint')}>
          {leftovers.map((item) => (
            <LeftoverRow key={item.id} item={item} />
          ))}
        </RowGroup>
      </View>
    </SheetFrame>
  );
}
