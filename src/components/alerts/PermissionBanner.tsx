import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { alertStatusAtom, areDeviceAlertsOnAtom } from '@/atoms/alerts';
import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { fixAlertProblem } from '@/services/alerts/alertService';

/** Reports what only the system settings can fix: a denied permission, or inexact alarms. */
export function PermissionBanner(): ReactElement | null {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const status = useAtomValue(alertStatusAtom);
  const areDeviceAlertsOn = useAtomValue(areDeviceAlertsOnAtom);

  if (!areDeviceAlertsOn || !status?.problem || status.permission === 'undetermined') return null;
  return (
    <View role="alert" className="rounded-xl border border-orange px-4 pt-3">
      <AppText variant="message">
        {getText(status.problem === 'inexact' ? 'alerts.inexact' : 'alerts.denied')}
      </AppText>
      <PillButton
        tone="link"
        label={getText('alerts.openSettings')}
        onPress={() => fixAlertProblem(runtime)}
      />
    </View>
  );
}
