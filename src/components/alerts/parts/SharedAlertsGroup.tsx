import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { TimeRow } from '@/components/rows/TimeRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { listEarlyAlertOptions } from '@/utils/alerts/earlyAlertOptions';

/** The alert settings that sync. */
export function SharedAlertsGroup(): ReactElement {
  const localizer = useLocalizer();
  const [settings, changeSettings] = useSettings();
  const { getText } = localizer;

  return (
    <RowGroup heading={getText('alerts.sharedHeading')} caption={getText('alerts.sharedCaption')}>
      <SwitchRow
        label={getText('alerts.startEnd')}
        isOn={settings.startEndAlerts}
        onChange={(startEndAlerts) => changeSettings({ startEndAlerts })}
      />
      {settings.startEndAlerts && (
        <ChoiceRow
          label={getText('alerts.defaultEarly')}
          options={listEarlyAlertOptions(localizer)}
          value={settings.defaultEarlyAlertMin}
          onChange={(defaultEarlyAlertMin) => changeSettings({ defaultEarlyAlertMin })}
        />
      )}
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
