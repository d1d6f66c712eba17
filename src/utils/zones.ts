import { Info, type Zone } from 'luxon';

import { MS_PER_DAY } from '@/lib/constants/time';
import { memoizeByKey } from '@/lib/memoize';

const MAX_CACHED_ZONES = 8;
const MAX_CACHED_DAYS = 512;

/** Phones name a fixed offset `GMT+03:00` or `GMT+0300`. An id that the engine lacks gives its own zone. */
const resolveZone = memoizeByKey(MAX_CACHED_ZONES, (zoneId: string): Zone => {
  const zone = Info.normalizeZone(
    zoneId.replace(
      /^GMT([+-]\d\d?):?(\d\d)?$/,
      (_, hours, minutes = '00') => `UTC${hours}:${minutes}`
    )
  );
  return zone.isValid ? zone : Info.normalizeZone('system');
});

// Each lookup is a native `Intl` call on a phone.
const getMidnightOffsets = memoizeByKey(MAX_CACHED_ZONES, (zoneId: string) =>
  memoizeByKey(MAX_CACHED_DAYS, (epochDay: number) =>
    resolveZone(zoneId).offset(epochDay * MS_PER_DAY)
  )
);

/** Returns the zone's offset from UTC at `epochMs`, in minutes. */
export function getOffsetMin(zoneId: string, epochMs: number): number {
  const getMidnightOffset = getMidnightOffsets(zoneId);
  const offsetBefore = getMidnightOffset(Math.floor(epochMs / MS_PER_DAY));
  const offsetAfter = getMidnightOffset(Math.ceil(epochMs / MS_PER_DAY));
  return offsetBefore === offsetAfter ? offsetBefore : resolveZone(zoneId).offset(epochMs);
}
