import type { Chrono } from 'chrono-node';

import type { TRewriteRule } from '@/utils/quickEntry/mappedText';

/** What chrono lacks in one language. Each string is a regular expression of alternatives. */
export interface IGrammar {
  parser: Chrono;
  /** Turn everyday forms into forms that chrono reads, and mask phrases that it misreads. */
  rewriteRules: TRewriteRule[];
  /** Words that make a bare number a time: "at 7". */
  timeWords?: string;
  /** Other words that belong to the date or time after them: "on Friday". */
  leadingWords?: string;
  /** Particles that belong to the date or time before them. */
  trailingParticles?: string;
  dayAfterTomorrow?: string;
  hourUnits: string;
  minuteUnits: string;
  /** Precede a length: "for 45 min". */
  lengthWords?: string;
  /** Precede a length to make it a time from now: "in 20 min". */
  relativePrefixes?: string;
  /** Follow a length to make it a time from now. */
  relativeSuffixes?: string;
}

/** Replaces text that no parser should read. */
export const MASK = ' § ';

// \b treats accented letters as boundaries.
export const WORD_START = '(?<![a-zà-ÿ])';
export const WORD_END = '(?![a-zà-ÿ])';
