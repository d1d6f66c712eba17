import { EPlacement } from '@/lib/enums/EPlacement';
import { hasSharedField, type IPhrase } from '@/utils/quickEntry/grammar/phrase';
import { hasRole, isLatinWord, isUnknownWord, type IToken } from '@/utils/quickEntry/tokens/token';

// Chinese, Japanese and Korean characters, and emoji.
const FIRST_WIDE_CHARACTER = '\u2600';

/** Tells whether the word before `index` claims the number there: "page 12", "for 2", "B12". */
export function isLabelled(tokens: IToken[], index: number): boolean {
  const previous = tokens[index - 1];
  if (hasRole(previous, 'label', 'owner')) return hasRole(tokens[index], 'digits', 'count');
  return tokens[index].isAttached && isLatinWord(previous) && isUnknownWord(previous);
}

/** Tells whether two phrases complete each other, with at most one linking word between them. */
export function areLinked(tokens: IToken[], first?: IPhrase, second?: IPhrase): boolean {
  if (!first || !second || hasSharedField(first, second)) return false;
  const gap = second.startIndex - first.endIndex;
  if (gap !== 1) return gap === 0;

  // The dash in "May 12-1pm" could also make a range.
  const [last, link] = tokens.slice(first.endIndex - 1);
  return (
    hasRole(link, 'link') && !(hasRole(link, 'to') && link.isAttached && hasRole(last, 'hour'))
  );
}

function isBeforeBreak(tokens: IToken[], { endIndex, fields }: IPhrase): boolean {
  const token: IToken | undefined = tokens[endIndex];
  if (!token || hasRole(token, 'connective')) return true;
  // A length takes no particle: 十分に means "enough".
  if (hasRole(tokens[endIndex - 1], 'particle')) return !fields.durationMin;
  return !token.isAttached && token.text >= FIRST_WIDE_CHARACTER;
}

/** Tells whether adjacent phrases lead from the one at `index` to a start: "[tomorrow] at 9". */
export function isFollowedByStart(tokens: IToken[], phrases: IPhrase[], index: number): boolean {
  const next: IPhrase | undefined = phrases[index + 1];
  if (next?.startIndex !== phrases[index].endIndex) return false;
  if (!next.fields.start) return isFollowedByStart(tokens, phrases, index + 1);
  if (next.placement === EPlacement.ANYWHERE) return true;

  // "12.50" can be a price, and "at Five Guys" is a place.
  const isMarked = 'end' in next.fields || hasRole(tokens[next.startIndex], 'at');
  return isMarked && isBeforeBreak(tokens, next);
}

function isWellPlaced(tokens: IToken[], phrases: IPhrase[], index: number): boolean {
  const { startIndex, endIndex, placement, fields } = phrases[index];
  const [previous, next] = [phrases[index - 1], phrases[index + 1]];
  const followsPhrase = areLinked(tokens, previous, phrases[index]);
  const precedesPhrase = areLinked(tokens, phrases[index], next);

  // The day in "pack for tomorrow" and "tomorrow's trip" belongs to the title.
  const isDay = !(fields.start || fields.end || fields.durationMin || fields.delayMin);
  if (isDay && !followsPhrase && hasRole(tokens[startIndex - 1], 'owner')) return false;
  if (isDay && !precedesPhrase && hasRole(tokens[endIndex - 1], 'possessive')) return false;

  if (placement === EPlacement.ANYWHERE) return true;
  if (!followsPhrase && isLabelled(tokens, startIndex)) return false;

  // A label also claims the end of its range: "capítulos 3 a 5".
  const isRangeEnd = startIndex > 1 && hasRole(tokens[startIndex], 'to');
  if (isRangeEnd && tokens[startIndex].text.length === 1 && isLabelled(tokens, startIndex - 1))
    return false;

  // A day is expected after "every month" or "every week", whatever follows it.
  const completesRepeat = isDay && followsPhrase && 'period' in previous.fields;
  const precedesBreak = precedesPhrase || completesRepeat || isBeforeBreak(tokens, phrases[index]);
  switch (placement) {
    case EPlacement.AT_EDGE: {
      // With no time in the line, "Sunday roast" is a title.
      const isLoneWeekday = 'weekdays' in fields && phrases.length === 1;
      return precedesBreak || followsPhrase || (startIndex === 0 && !isLoneWeekday);
    }
    case EPlacement.BEFORE_BREAK:
      return precedesBreak;
    case EPlacement.BESIDE_PHRASE:
      return precedesPhrase || (followsPhrase && precedesBreak);
    default:
      return (
        (precedesPhrase &&
          'dayPart' in next.fields &&
          !isFollowedByStart(tokens, phrases, index + 1)) ||
        (followsPhrase &&
          precedesBreak &&
          ('dayPart' in previous.fields || 'dayOffset' in previous.fields))
      );
  }
}

/** Drops the candidates that only look like phrases, and then those that depended on them. */
export function selectPhrases(tokens: IToken[], candidates: IPhrase[]): IPhrase[] {
  const phrases = candidates.filter((_, index) => isWellPlaced(tokens, candidates, index));
  return phrases.length === candidates.length ? phrases : selectPhrases(tokens, phrases);
}
