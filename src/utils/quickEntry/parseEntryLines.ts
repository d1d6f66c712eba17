import { DEFAULT_TASK_DURATION_MIN, MAX_ENTRY_LINES } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IQuickEntry, IQuickEntryOptions, TEntryLinesResult } from '@/lib/types/quickEntry';
import { addDays } from '@/utils/dayKeys';
import { stripListMarkers } from '@/utils/quickEntry/listMarkers';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';
import { cleanText } from '@/utils/quickEntry/tokens/normalizeText';

const LINE_BREAKS = /[\n\r\v\f\u0085\u2028\u2029]+/;

function hasOnlyLength({ durationMin, dayKey, startMin, endMin, repeat }: IQuickEntry): boolean {
  return durationMin !== undefined && (dayKey ?? startMin ?? endMin ?? repeat) === undefined;
}

/** Returns the day and time at which `entry` ends, as far as its line states them. */
function getFollowingStart(entry: IQuickEntry, shownDayKey: TDayKey): Partial<IQuickEntry> {
  const { dayKey, startMin, endMin, durationMin = DEFAULT_TASK_DURATION_MIN } = entry;
  const day = dayKey ? { dayKey } : {};
  const finishMin = startMin === undefined ? endMin : (endMin ?? startMin + durationMin);
  if (finishMin === undefined) return day;

  const isNextDay = finishMin >= MINUTES_PER_DAY || finishMin < (startMin ?? 0);
  return {
    ...(isNextDay ? { dayKey: addDays(dayKey ?? shownDayKey, 1) } : day),
    startMin: finishMin % MINUTES_PER_DAY
  };
}

/**
 * Parses each non-blank line of `text`. A line that is not read becomes a plain title, and one with
 * only a length starts where the line before it ends, if that is known.
 */
export function parseEntryLines(
  text: string,
  options: IQuickEntryOptions,
  clock: IClockReading,
  parseLine = (line: string): IQuickEntry | null => parseQuickEntry(line, options, clock)
): TEntryLinesResult {
  const lines = text.split(LINE_BREAKS).filter((line) => line.trim() !== '');
  if (lines.length > MAX_ENTRY_LINES) return { status: 'tooManyLines', lineCount: lines.length };

  const shownDayKey = options.shownDayKey ?? clock.todayKey;
  const entries: IQuickEntry[] = [];
  for (const line of lines) {
    const title = stripListMarkers(cleanText(line), options.language);
    if (title === '') continue;

    const entry = parseLine(title) ?? { title };
    const previous = entries.at(-1);
    const followsPrevious = previous && !previous.repeat && hasOnlyLength(entry);
    entries.push(
      followsPrevious
        ? { ...entry, ...getFollowingStart(previous, shownDayKey), isChained: true }
        : entry
    );
  }
  return { status: 'parsed', entries };
}
