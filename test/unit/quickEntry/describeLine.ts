import { formatTime24 } from '@/i18n/localizer';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';
import { getClockReading } from '@/utils/wallClock';

/** Returns the clock at `time` on Monday 11 January 2027. */
export function createClock(time = '06:00') {
  return getClockReading(Date.parse(`2027-01-11T${time}:00Z`), 'UTC');
}

const shortenDayKey = (dayKey) => dayKey?.replace('2027-', '');

function describeRepeat(repeat) {
  const rule = {
    weekly: () => `weekly/${repeat.interval} ${repeat.weekdays.join('')}`,
    monthlyDate: () => `monthly/${repeat.interval} ${repeat.dayOfMonth}`,
    monthlyWeekday: () => `monthly/${repeat.interval} ${repeat.weekday}#${repeat.ordinal}`,
    cycle: () => `cycle/${repeat.dayCount} ${repeat.activeDayIndexes}`
  }[repeat.type]();
  return `${rule} from ${shortenDayKey(repeat.anchorDayKey)}`;
}

/** Formats an entry as "title | day | times | length | repeat", without the absent fields. */
export function describeEntry({ title, dayKey, startMin, endMin, durationMin, repeat }) {
  const [start, end] = [startMin, endMin].map((minute) =>
    minute === undefined ? '' : formatTime24(minute)
  );
  return [
    title,
    shortenDayKey(dayKey),
    end ? `${start}-${end}` : start,
    durationMin && `${durationMin} min`,
    repeat && describeRepeat(repeat)
  ]
    .filter(Boolean)
    .join(' | ');
}

export function describeLine(line, { time, ...options } = {}) {
  const entry = parseQuickEntry(
    line,
    { language: 'en', uses24HourClock: true, ...options },
    createClock(time)
  );
  return entry && describeEntry(entry);
}
