import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { AlertsGroup } from '@/components/settings/AlertsGroup';
import { BackupGroup } from '@/components/settings/BackupGroup';
import { GeneralGroup } from '@/components/settings/GeneralGroup';
import { PermissionBanner } from '@/components/settings/PermissionBanner';
import { PlanGroup } from '@/components/settings/PlanGroup';
import { SyncGroup } from '@/components/settings/SyncGroup';
import { useLocalizer } from '@/hooks/useLocalizer';

export function SettingsSheet(): ReactElement {
  const { getText } = useLocalizer();
  return (
    <SheetFrame title={getText('settings.title')}>
      <View className="gap-4">
        <PermissionBanner />
        <GeneralGroup />
        <AlertsGroup />
        <SyncGroup />
        <BackupGroup />
        <PlanGroup />
        <AboutGroup />
      </View>
    </SheetFrame>
  );
}
