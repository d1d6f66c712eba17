export interface ITextRange {
  start: number;
  end: number;
}

/** Rewritten text that records, for each of its code units, the source range it came from. */
export interface IMappedText {
  text: string;
  sourceRanges: ITextRange[];
}

/** A pattern and its replacement, as `String.prototype.replace` takes them. */
export type TRewriteRule = [RegExp, string | ((match: string, ...groups: string[]) => string)];

export function createMappedText(text: string): IMappedText {
  return {
    text,
    sourceRanges: Array.from({ length: text.length }, (_, index) => ({
      start: index,
      end: index + 1
    }))
  };
}

export function getMatchRange(match: RegExpExecArray): ITextRange {
  return { start: match.index, end: match.index + match[0].length };
}

export function getSourceRange(
  { sourceRanges }: IMappedText,
  { start, end }: ITextRange
): ITextRange {
  return { start: sourceRanges[start].start, end: sourceRanges[end - 1].end };
}

export function replaceRange(
  mappedText: IMappedText,
  range: ITextRange,
  replacement: string
): IMappedText {
  const { text, sourceRanges } = mappedText;
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    sourceRanges: [
      ...sourceRanges.slice(0, range.start),
      ...Array<ITextRange>(replacement.length).fill(getSourceRange(mappedText, range)),
      ...sourceRanges.slice(range.end)
    ]
  };
}

/** `pattern` must have the global flag. */
export function applyRewriteRule(
  mappedText: IMappedText,
  [pattern, replacer]: TRewriteRule
): IMappedText {
  let result = mappedText;

  // Last match first, so that earlier indexes stay valid.
  for (const match of [...mappedText.text.matchAll(pattern)].reverse()) {
    const replacement =
      typeof replacer === 'string'
        ? replacer.replace(/\$(\d)/g, (_, groupIndex: string) => match[Number(groupIndex)] ?? '')
        : replacer(match[0], ...match.slice(1));
    result = replaceRange(result, getMatchRange(match), replacement);
  }
  return result;
}

/** Removes `ranges` from `text`, with the spaces and punctuation that they leave dangling. */
export function removeRanges(text: string, ranges: ITextRange[]): string {
  const isRemoved = (index: number): boolean =>
    ranges.some(({ start, end }) => start <= index && index < end);
  return text
    .split('')
    .map((codeUnit, index) => (isRemoved(index) ? ' ' : codeUnit))
    .join('')
    .replace(/\(\s+\)|\s[.。]\s*$/g, '')
    .replace(/^[\s,;:@·、，–—-]+|[\s,;:@·、，–—-]+$/g, '')
    .replace(/\s+/g, ' ');
}
