import * as v from 'valibot';

import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { isDayKey } from '@/utils/dayKeys';

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

// Ids become part of cloud record names, which allow only ASCII.
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/));
export const stampSchema = createRangeSchema(0, Number.MAX_SAFE_INTEGER);
export const dayKeySchema = v.pipe(v.string(), v.check(isDayKey));
export const minuteOfDaySchema = createRangeSchema(0, MINUTES_PER_DAY - 1);
export const titleSchema = v.pipe(v.string(), v.nonEmpty());
