import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { alertStatusAtom } from '@/atoms/alerts';
import { clockAtom } from '@/atoms/clock';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { TimeRow } from '@/components/rows/TimeRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { requestAlertPermission } from '@/services/alerts/alertService';
import { describeInstant } from '@/utils/descriptions';

export function AlertsGroup(): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const [settings, changeSettings] = useSettings();
  const clock = useAtomValue(clockAtom);
  const status = useAtomValue(alertStatusAtom);
  const { getText } = localizer;

  function getCaption(): string | undefined {
    if (status?.hasFailed) return getText('alerts.failed');
    if (!status?.scheduledUntilMs) return undefined;
    return getText('alerts.scheduledUntil', {
      time: describeInstant(status.scheduledUntilMs, clock, localizer)
    });
  }

  return (
    <RowGroup heading={getText('alerts.heading')} caption={getCaption()}>
      {status?.permission === 'undetermined' && (
        <Row
          label={getText('alerts.allow')}
          labelColor="accent"
          onPress={() => requestAlertPermission(runtime)}
        />
      )}
      <SwitchRow
        label={getText('alerts.startEnd')}
        isOn={settings.startEndAlerts}
        onChange={(startEndAlerts) => changeSettings({ startEndAlerts })}
      />
      <SwitchRow
        label={getText('alerts.summarySetting')}
        isOn={settings.summaryEnabled}
        onChange={(summaryEnabled) => changeSettings({ summaryEnabled })}
      />
      {settings.summaryEnabled && (
        <TimeRow
          label={getText('alerts.summaryTime')}
          minuteOfDay={settings.summaryMin}
          onChange={(summaryMin) => changeSettings({ summaryMin })}
        />
      )}
      <SwitchRow
        label={getText('alerts.liveActivity')}
        isOn={settings.liveActivity}
        onChange={(liveActivity) => changeSettings({ liveActivity })}
      />
    </RowGroup>
  );
}
