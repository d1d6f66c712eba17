/** Where in a typed line a phrase must stand to be read, from the strictest to the loosest. */
export enum EPlacement {
  NOWHERE,
  /** Next to a phrase with a part of the day, or after a relative day: "8 tonight", "today 9". */
  BESIDE_DAY_PART,
  /** Next to another phrase, and before a break: "sat 9am", but not "9am SAT prep". */
  BESIDE_PHRASE,
  /** Before the line's end, punctuation, a connective or another phrase. */
  BEFORE_BREAK,
  /** Before a break, at the line's start, or after another phrase. */
  AT_EDGE,
  ANYWHERE
}
