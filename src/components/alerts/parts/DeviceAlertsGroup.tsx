import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { alertStatusAtom, areDeviceAlertsOnAtom } from '@/atoms/alerts';
import { clockAtom } from '@/atoms/clock';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { fixAlertProblem, setDeviceAlerts } from '@/services/alerts/alertService';
import { describeInstant } from '@/utils/descriptions';

/** The alert switch and status that belong to this device alone. */
export function DeviceAlertsGroup(): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const clock = useAtomValue(clockAtom);
  const status = useAtomValue(alertStatusAtom);
  const areDeviceAlertsOn = useAtomValue(areDeviceAlertsOnAtom);
  const { getText } = localizer;

  function getCaption(): string | undefined {
    if (status?.hasFailed) return getText('alerts.failed');
    if (!areDeviceAlertsOn) return getText('alerts.deviceOff');
    if (!status?.scheduledUntilMs) return undefined;
    return getText('alerts.scheduledUntil', {
      time: describeInstant(status.scheduledUntilMs, clock, localizer)
    });
  }

  return (
    <RowGroup heading={getText('alerts.heading')} caption={getCaption()}>
      <SwitchRow
        label={getText('alerts.onThisDevice')}
        isOn={areDeviceAlertsOn}
        onChange={(isOn) => setDeviceAlerts(runtime, isOn)}
      />
      {areDeviceAlertsOn && status?.permission === 'undetermined' && (
        <Row
          label={getText('alerts.allow')}
          labelColor="accent"
          onPress={() => fixAlertProblem(runtime)}
        />
      )}
    </RowGroup>
  );
}
