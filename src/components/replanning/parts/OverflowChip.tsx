import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';

/** Opens the list of all Anytime items. The wrapper keeps a long title from shrinking this chip. */
export function OverflowChip({ count }: { count: number }): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  return (
    <View>
      <Chip
        label={`+${count}`}
        aria-label={getText('anytime.showAll', { count })}
        onPress={() => openScreen(ERoute.ANYTIME)}
      />
    </View>
  );
}
