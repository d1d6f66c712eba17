import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import { applyTimeChange } from '@/services/clock';

import { CALENDAR_MODES } from '../../test/fakes/memoryCalendar';
import { SYNC_MODES } from '../../test/fakes/memorySyncStore';
import { DATA_SETS } from '../sampleData/seedData';
import type { IBrowserPlatform } from '../standIns/browserPlatform';
import { BILLING_MODES } from '../standIns/standInBilling';

const CLOCK_STEPS_MS = {
  '−1 h': -MS_PER_HOUR,
  '+15 min': 15 * MS_PER_MINUTE,
  '+1 h': MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
  '+4 days': 4 * MS_PER_DAY
};

interface IPanelControl {
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

function reloadWithData(dataSetName: string): void {
  localStorage.clear();
  location.assign(`?data=${dataSetName}`);
}

/** Returns the panel's controls by section title. */
export function listPanelSections(
  runtime: IRuntime,
  platform: IBrowserPlatform
): Record<string, IPanelControl[]> {
  const { billing, calendar, clock, keyValueStore, notifier, syncStore } = platform;

  function setClockOffset(offsetMs: number): void {
    clock.setOffsetMs(offsetMs);
    applyTimeChange(runtime);
  }

  return {
    'Replace all data': Object.keys(DATA_SETS).map((label) => ({
      label,
      onPress: () => reloadWithData(label)
    })),
    Clock: [
      ...Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => ({
        label,
        onPress: () => setClockOffset(clock.getOffsetMs() + stepMs)
      })),
      { label: 'real time', isActive: clock.getOffsetMs() === 0, onPress: () => setClockOffset(0) }
    ],
    Storage: [
      {
        label: 'fail writes',
        isActive: keyValueStore.shouldFailWrites,
        onPress() {
          keyValueStore.shouldFailWrites = !keyValueStore.shouldFailWrites;
        }
      }
    ],
    Cloud: [
      ...SYNC_MODES.map((mode) => ({
        label: mode,
        isActive: mode === syncStore.getMode(),
        onPress: () => syncStore.setMode(mode)
      })),
      { label: 'erase', onPress: syncStore.cloud.eraseRecords },
      { label: 'open second device', onPress: () => window.open('?device=b') }
    ],
    Calendars: CALENDAR_MODES.map((mode) => ({
      label: mode,
      isActive: mode === calendar.getMode(),
      onPress: () => calendar.setMode(mode)
    })),
    'App store': [
      ...BILLING_MODES.map((mode) => ({
        label: mode,
        isActive: mode === billing.getMode(),
        onPress: () => billing.setMode(mode)
      })),
      { label: 'approve pending', onPress: billing.approvePendingPurchase },
      { label: 'refund', onPress: billing.refundPurchase }
    ],
    Alarms: [
      {
        label: 'exact',
        isActive: notifier.areExactAlarmsAllowed,
        onPress() {
          notifier.areExactAlarmsAllowed = !notifier.areExactAlarmsAllowed;
          applyTimeChange(runtime);
        }
      },
      { label: 'force-stop', onPress: notifier.disarmAlerts }
    ],
    'Alert permission': (['granted', 'denied', 'undetermined'] as const).map((permission) => ({
      label: permission,
      isActive: permission === notifier.currentPermission,
      onPress() {
        notifier.currentPermission = permission;
        applyTimeChange(runtime);
      }
    }))
  };
}
