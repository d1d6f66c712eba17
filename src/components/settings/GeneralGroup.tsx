import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/constants/languages';
import { WEEKDAYS } from '@/lib/constants/time';
import type { Settings } from '@/lib/types/Settings';

export function GeneralGroup(): ReactElement {
  const { getText, formatWeekday } = useLocalizer();
  const [settings, changeSettings] = useSettings();
  const systemOption = { value: 'system' as const, label: getText('settings.system') };

  return (
    <RowGroup heading={getText('settings.general')}>
      <ChoiceRow<Settings['theme']>
        label={getText('settings.theme')}
        options={[
          systemOption,
          { value: 'dark', label: getText('settings.dark') },
          { value: 'light', label: getText('settings.light') }
        ]}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <ChoiceRow<Settings['clockFormat']>
        label={getText('settings.clockFormat')}
        options={[
          systemOption,
          { value: '12h', label: getText('settings.hours12') },
          { value: '24h', label: getText('settings.hours24') }
        ]}
        value={settings.clockFormat}
        onChange={(clockFormat) => changeSettings({ clockFormat })}
      />
      <ChoiceRow<Settings['language']>
        label={getText('settings.language')}
        options={[
          systemOption,
          ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))
        ]}
        value={settings.language}
        onChange={(language) => changeSettings({ language })}
      />
      <ChoiceRow<Settings['firstWeekday']>
        label={getText('settings.firstWeekday')}
        options={[
          systemOption,
          ...WEEKDAYS.map((weekday) => ({
            value: weekday,
            label: formatWeekday(weekday, 'weekday')
          }))
        ]}
        value={settings.firstWeekday}
        onChange={(firstWeekday) => changeSettings({ firstWeekday })}
      />
      <SwitchRow
        label={getText('settings.dragEnabled')}
        isOn={settings.dragEnabled}
        onChange={(dragEnabled) => changeSettings({ dragEnabled })}
      />
    </RowGroup>
  );
}
