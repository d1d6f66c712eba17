import { clockAtom, isAppActiveAtom } from '@/atoms/clock';
import { deviceLocaleAtom } from '@/atoms/locale';
import { selectDayAtom, selectedDayKeyAtom } from '@/atoms/selectedDay';
import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { correctClockErrors } from '@/services/clockCorrection';

// A longer interval between two ticks means that the device's clock was set.
const MAX_TICK_INTERVAL_MS = 2 * MS_PER_MINUTE;

/** Reads the clock and the locale again, then notifies the services that depend on time. */
export function applyTimeChange(runtime: IRuntime): void {
  runtime.store.set(clockAtom);
  runtime.store.set(deviceLocaleAtom);
  // A browsed day that has become today follows the clock from here on.
  runtime.store.set(selectDayAtom, runtime.store.get(selectedDayKeyAtom));
  correctClockErrors(runtime);
  runtime.events.timeChanged.emit();
}

function advanceClock(runtime: IRuntime): void {
  const previous = runtime.store.get(clockAtom);
  runtime.store.set(clockAtom);
  const current = runtime.store.get(clockAtom);

  const elapsedMs = current.nowMs - previous.nowMs;
  const wasClockSet = elapsedMs < 0 || elapsedMs > MAX_TICK_INTERVAL_MS;
  if (wasClockSet || current.todayKey !== previous.todayKey || current.zone !== previous.zone) {
    applyTimeChange(runtime);
  }
  runtime.events.minuteChanged.emit();
}

function isClockStale({ platform, store }: IRuntime): boolean {
  const getEpochMinute = (epochMs: number): number => Math.floor(epochMs / MS_PER_MINUTE);
  return getEpochMinute(store.get(clockAtom).nowMs) !== getEpochMinute(platform.clock.getNowMs());
}

/** Ticks at each minute boundary while the app is active. No timer runs in the background. */
export function startClockService(runtime: IRuntime): TUnsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const delayMs = MS_PER_MINUTE - (runtime.platform.clock.getNowMs() % MS_PER_MINUTE);
    timer = setTimeout(() => {
      scheduleTick();
      advanceClock(runtime);
    }, delayMs);
  }

  const unsubscribe = runtime.store.sub(isAppActiveAtom, () => {
    clearTimeout(timer);
    if (!runtime.store.get(isAppActiveAtom)) return;
    scheduleTick();
    applyTimeChange(runtime);
  });
  // A background task may have read the clock long before the screens mounted.
  if (isClockStale(runtime)) advanceClock(runtime);
  if (runtime.store.get(isAppActiveAtom)) scheduleTick();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
