import type { IClock } from '@/lib/types/IClock';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';

const OFFSET_KEY = 'clockOffsetMs';

export interface IMovableClock extends IClock {
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
}

/** The browser's clock and zone, plus an offset that survives a reload. */
export function createMovableClock(store: IKeyValueStore): IMovableClock {
  const getOffsetMs = (): number => Number(store.getString(OFFSET_KEY) ?? 0);
  return {
    getOffsetMs,
    setOffsetMs: (offsetMs) => store.set(OFFSET_KEY, String(offsetMs)),
    getNowMs: () => Date.now() + getOffsetMs(),
    getZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone
  };
}
