import { localizerAtom } from '@/atoms/locale';
import { EEditResult } from '@/lib/enums/EEditResult';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item, ITimedWhen } from '@/lib/types/Item';
import { createDayReader, readDay } from '@/services/days';
import { commitPlacements } from '@/services/replanning/commitPlacements';
import { fitItems, type IFitResult } from '@/utils/replanning/fitItems';
import { describeFit, formatFirstTitles } from '@/utils/replanning/moveDescriptions';
import { canPostpone, getAnytimeWhen, getPostponedWhen } from '@/utils/replanning/postponing';
import { readClock } from '@/utils/wallClock';

function commitFit(runtime: IRuntime, fit: IFitResult): EEditResult {
  const noticeText = describeFit(fit, runtime.store.get(localizerAtom));
  return commitPlacements(runtime, fit.placements, noticeText);
}

/** Moves each item to the next gap on `dayKey` that holds it. The toast names any that stay. */
export function fitItemsIn(
  runtime: IRuntime,
  items: Item[],
  dayKey: TDayKey = readClock(runtime.platform.clock).todayKey
): EEditResult {
  const clock = readClock(runtime.platform.clock);
  return commitFit(runtime, fitItems(items, readDay(runtime, dayKey), dayKey, clock));
}

export function placeItem(runtime: IRuntime, item: Item, when: ITimedWhen): EEditResult {
  return commitFit(runtime, { placements: [{ item, when }], unfitItems: [] });
}

export function makeItemsAnytime(runtime: IRuntime, items: Item[]): EEditResult {
  const { todayKey } = readClock(runtime.platform.clock);
  const localizer = runtime.store.get(localizerAtom);
  return commitPlacements(
    runtime,
    items.map((item) => ({ item, when: getAnytimeWhen(item.when, todayKey) })),
    localizer.getText('replan.madeAnytime', { titles: formatFirstTitles(items, localizer) })
  );
}

export function canMoveToTomorrow(runtime: IRuntime, item: Item): boolean {
  return canPostpone(item, createDayReader(runtime), readClock(runtime.platform.clock).todayKey);
}

/** Skips the items for which `canMoveToTomorrow` is false. */
export function moveItemsToTomorrow(runtime: IRuntime, items: Item[]): EEditResult {
  const { todayKey } = readClock(runtime.platform.clock);
  const localizer = runtime.store.get(localizerAtom);
  const movableItems = items.filter((item) => canMoveToTomorrow(runtime, item));
  if (movableItems.length === 0) return EEditResult.UNCHANGED;
  return commitPlacements(
    runtime,
    movableItems.map((item) => ({ item, when: getPostponedWhen(item.when, todayKey) })),
    localizer.getText('replan.postponed', { titles: formatFirstTitles(movableItems, localizer) })
  );
}
