import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IQuickEntryOptions, TEntryLinesResult } from '@/lib/types/quickEntry';
import type { IPhrase } from '@/utils/quickEntry/grammar/phrase';
import { parseEntryLines } from '@/utils/quickEntry/parseEntryLines';
import { resolveScannedLine, scanLine } from '@/utils/quickEntry/parseQuickEntry';

/** The clock and the editor's day at one keystroke. */
interface IReferenceTime {
  clock: IClockReading;
  defaultDayKey: TDayKey;
}

/** `options.shownDayKey`, if given, takes precedence over `defaultDayKey`. */
type TTypingParser = (
  text: string,
  options: IQuickEntryOptions,
  currentTime: IReferenceTime
) => TEntryLinesResult;

const DAY_FIELDS = ['dayOffset', 'weekOffset', 'weekdays', 'numericDate', 'dayOfMonth', 'month'];
const KEY_FIELDS = [...DAY_FIELDS, 'delayMin', 'start', 'end', 'minute'];

/** Identifies a phrase by its day or time, wherever it stands and whatever part of the day it gains. */
function getPhraseKey({ fields }: IPhrase): string {
  return JSON.stringify(fields, KEY_FIELDS);
}

/** Finds the phrase whose reference time applies to its line: the day, or else the time. */
function findAnchorPhrase(phrases: IPhrase[]): IPhrase | undefined {
  return (
    phrases.find(({ fields }) => DAY_FIELDS.some((name) => name in fields)) ??
    phrases.find(({ fields }) => fields.start ?? fields.end ?? fields.delayMin)
  );
}

/**
 * Returns a parser for the successive texts of one field. A phrase keeps the reference time of the
 * keystroke that completed it for as long as it stays in the text, so "tomorrow" survives midnight.
 */
export function createTypingParser(): TTypingParser {
  let timesByPhraseKey = new Map<string, IReferenceTime>();

  return (text, options, currentTime) => {
    const previousTimes = timesByPhraseKey;
    timesByPhraseKey = new Map();
    const getReferenceTime = (phrase: IPhrase | undefined): IReferenceTime =>
      (phrase && previousTimes.get(getPhraseKey(phrase))) ?? currentTime;
    const getOptions = ({ defaultDayKey }: IReferenceTime): IQuickEntryOptions => ({
      ...options,
      shownDayKey: options.shownDayKey ?? defaultDayKey
    });

    return parseEntryLines(text, getOptions(currentTime), currentTime.clock, (line) => {
      const scannedLine = scanLine(line, options.language);
      // A phrase is often only a candidate while the word after it is incomplete: "at 3 wi".
      for (const phrase of scannedLine.candidates)
        timesByPhraseKey.set(getPhraseKey(phrase), getReferenceTime(phrase));

      const lineTime = getReferenceTime(findAnchorPhrase(scannedLine.phrases));
      return resolveScannedLine(scannedLine, getOptions(lineTime), lineTime.clock);
    });
  };
}
