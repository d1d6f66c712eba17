import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlertsGroup } from '@/components/alerts/AlertsGroup';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { BackupGroup } from '@/components/backup/BackupGroup';
import { CalendarsGroup } from '@/components/deviceCalendar/CalendarsGroup';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { PurchaseGroup } from '@/components/purchases/PurchaseGroup';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { GeneralGroup } from '@/components/settings/GeneralGroup';
import { SyncGroup } from '@/components/sync/SyncGroup';
import { useLocalizer } from '@/hooks/useLocalizer';

export function SettingsSheet(): ReactElement {
  const { getText } = useLocalizer();
  return (
    <SheetFrame title={getText('settings.title')}>
      <View className="gap-4">
        <PermissionBanner />
        <GeneralGroup />
        <CalendarsGroup />
        <AlertsGroup />
        <SyncGroup />
        <BackupGroup />
        <PurchaseGroup />
        <AboutGroup />
      </View>
    </SheetFrame>
  );
}
