import { DEFAULT_TASK_DURATION_MIN, MAX_ENTRY_LINES } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IQuickEntry, IQuickEntryOptions, TEntryLinesResult } from '@/lib/types/quickEntry';
import { addDays } from '@/utils/dayKeys';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

/** Starts `entry` where `previous` ends, if it has only a length and that end is known. */
function chainEntry(entry: IQuickEntry, previous: IQuickEntry, shownDayKey: TDayKey): IQuickEntry {
  if (entry.durationMin === undefined || entry.startMin !== undefined) return entry;
  if (previous.startMin === undefined) return entry;
  const endMin =
    previous.endMin ?? previous.startMin + (previous.durationMin ?? DEFAULT_TASK_DURATION_MIN);
  const dayKey = addDays(previous.dayKey ?? shownDayKey, Math.floor(endMin / MINUTES_PER_DAY));
  return { ...entry, dayKey, startMin: endMin % MINUTES_PER_DAY };
}

/** Parses each non-blank line of `text`. A line that is not read becomes a plain title. */
export function parseEntryLines(
  text: string,
  options: IQuickEntryOptions,
  clock: IClockReading
): TEntryLinesResult {
  const lines = text.split(LINE_BREAK).filter((line) => line.trim() !== '');
  if (lines.length > MAX_ENTRY_LINES) return { status: 'tooManyLines', lineCount: lines.length };
  const entries: IQuickEntry[] = [];
  for (const line of lines) {
    const entry = parseQuickEntry(line, options, clock) ?? { title: line.trim() };
    const previous = entries.at(-1);
    entries.push(
      previous ? chainEntry(entry, previous, options.shownDayKey ?? clock.todayKey) : entry
    );
  }
  return { status: 'parsed', entries };
}
