import type { ReactElement } from 'react';

import { DeviceAlertsGroup } from '@/components/alerts/parts/DeviceAlertsGroup';
import { SharedAlertsGroup } from '@/components/alerts/parts/SharedAlertsGroup';

export function AlertsGroup(): ReactElement {
  return (
    <>
      <DeviceAlertsGroup />
      <SharedAlertsGroup />
    </>
  );
}
