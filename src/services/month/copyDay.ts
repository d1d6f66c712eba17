import type { EEditResult } from '@/lib/enums/EEditResult';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import { createDayReader } from '@/services/days';
import { applyItemChanges } from '@/services/items/itemEdits';
import { showNotice } from '@/services/notices';
import { planDayCopy } from '@/utils/month/dayCopy';

export function copyDay(
  runtime: IRuntime,
  sourceDayKey: TDayKey,
  targetDayKeys: TDayKey[]
): EEditResult {
  const changes = planDayCopy(sourceDayKey, targetDayKeys, createDayReader(runtime));
  if (changes.length === 0) showNotice(runtime, 'notice.nothingToCopy');
  return applyItemChanges(runtime, changes, 'notice.dayCopied');
}
