import type { ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';

/** Stands where Save would be while the app is read-only. */
export function UnlockButton(): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  return (
    <RoundButton
      icon="lock"
      tone="filled"
      label={getText('paywall.unlock')}
      onPress={() => openScreen(ERoute.PAYWALL)}
    />
  );
}
