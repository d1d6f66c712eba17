import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { accessLabelAtom } from '@/atoms/access';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useBillingAction } from '@/hooks/purchases/useBillingAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import { createErrorHandler } from '@/services/errorReports';

export function PurchaseGroup(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const { runningAction, outcomeText, startRestore } = useBillingAction();
  const accessLabel = useAtomValue(accessLabelAtom);

  function handleManage(): void {
    runtime.platform.billing
      .openSubscriptionSettings()
      .catch(createErrorHandler(runtime, 'openSubscriptionSettings', 'paywall.unreachable'));
  }

  return (
    <RowGroup heading={getText('paywall.heading')} caption={outcomeText ?? undefined}>
      <Row
        label={getText('paywall.access')}
        detail={accessLabel}
        icon="chevronRight"
        onPress={() => openScreen(ERoute.PAYWALL)}
      />
      <Row
        label={getText('paywall.restore')}
        labelColor={runningAction ? 'secondary' : 'accent'}
        disabled={runningAction !== null}
        onPress={startRestore}
      />
      <Row label={getText('paywall.manage')} labelColor="accent" onPress={handleManage} />
    </RowGroup>
  );
}
