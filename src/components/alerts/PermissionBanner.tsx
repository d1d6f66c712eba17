import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { alertStatusAtom } from '@/atoms/alerts';
import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';

export function PermissionBanner(): ReactElement | null {
  const { notifier } = useRuntime().platform;
  const { getText } = useLocalizer();
  const status = useAtomValue(alertStatusAtom);

  if (status?.permission !== 'denied') return null;
  return (
    <View role="alert" className="rounded-xl border border-orange px-4 pt-3">
      <AppText variant="message">{getText('alerts.denied')}</AppText>
      <PillButton
        tone="link"
        label={getText('alerts.openSettings')}
        onPress={() => notifier.openSystemSettings()}
      />
    </View>
  );
}
