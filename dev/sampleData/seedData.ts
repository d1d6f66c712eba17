import { clockAtom } from '@/atoms/clock';
import { dismissCardAtom } from '@/atoms/onboarding';
import type { IClockReading } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecordEdit } from '@/lib/types/records';
import { commitEdit } from '@/services/edits/commitEdit';
import { CARD_NAMES } from '@/utils/onboarding/cards';

import { generateHistory } from './generatedHistory';
import { buildSampleWeek } from './sampleWeek';

/** The values of the `data` query parameter. */
export const DATA_SETS: Record<
  string,
  (clock: IClockReading, routineCount: number) => TRecordEdit[]
> = {
  sample: buildSampleWeek,
  empty: () => [],
  week: ({ todayKey }, routineCount) =>
    generateHistory(todayKey, { dayCount: 7, itemsPerDay: 10, routineCount }),
  crowded: ({ todayKey }, routineCount) =>
    generateHistory(todayKey, { dayCount: 7, itemsPerDay: 200, routineCount }),
  year: ({ todayKey }, routineCount) =>
    generateHistory(todayKey, { dayCount: 365, itemsPerDay: 10, routineCount })
};

export function seedData(runtime: IRuntime, dataSetName: string, routineCount: number): void {
  const buildEdits = DATA_SETS[dataSetName];
  if (!buildEdits)
    throw new Error(
      `Unknown data set "${dataSetName}". Expected one of: ${Object.keys(DATA_SETS).join(', ')}`
    );
  if (dataSetName !== 'empty')
    for (const name of CARD_NAMES) runtime.store.set(dismissCardAtom, name);
  commitEdit(runtime, buildEdits(runtime.store.get(clockAtom), routineCount));
}
