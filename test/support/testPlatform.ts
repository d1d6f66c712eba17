import { createErrorLog } from '@/storage/errorLog';

import { createStandInBilling } from '../../dev/standIns/standInBilling';
import { createFailableKeyValueStore } from '../fakes/failableKeyValueStore';
import { createManualClock } from '../fakes/manualClock';
import { createMemoryCalendar } from '../fakes/memoryCalendar';
import { createMemoryCloud } from '../fakes/memoryCloud';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createMemorySyncStore } from '../fakes/memorySyncStore';
import { createRecordingNotifier } from '../fakes/recordingNotifier';
import { createRecordingWidgets } from '../fakes/recordingWidgets';

/**
 * Builds one device out of fakes. The default time is Thursday 7 January 2027, 10:30 UTC. Passing
 * the same platform to `createRuntime` a second time simulates a restart.
 */
export function createTestPlatform({
  clock = createManualClock(),
  cloud = createMemoryCloud()
} = {}) {
  const widgets = createRecordingWidgets();
  const sharedFiles: { fileName: string; content: string }[] = [];
  const shareFile = async (fileName: string, content: string) =>
    void sharedFiles.push({ fileName, content });

  return {
    clock,
    logger: createErrorLog(createMemoryKeyValueStore(), clock),
    keyValueStore: createFailableKeyValueStore(createMemoryKeyValueStore()),
    syncStore: createMemorySyncStore(cloud),
    notifier: createRecordingNotifier(clock),
    billing: createStandInBilling(clock, createMemoryKeyValueStore()),
    calendar: createMemoryCalendar(),
    widgets,
    liveActivity: widgets,
    files: {
      sharedFiles,
      sharePng: shareFile,
      shareJson: (fileName: string, textParts: string[]) => shareFile(fileName, textParts.join('')),
      pickFile: async () => null
    },
    getDeviceLocale: () => ({
      languageTags: ['en-GB'],
      uses24HourClock: true,
      firstWeekday: 1 as const
    }),
    playHapticTick: () => {},
    subscribeToKeyCommands: () => () => {},
    captureFocus: () => () => {},
    TimeInput: () => null
  };
}
