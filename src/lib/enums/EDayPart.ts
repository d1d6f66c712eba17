/** A part of the day, which decides what an hour from 1 to 12 means. */
export enum EDayPart {
  AM = 1,
  PM,
  SMALL_HOURS,
  MORNING,
  MIDDAY,
  AFTERNOON,
  EVENING,
  /** A word for both, such as "tonight" or 晚上. */
  EVENING_OR_NIGHT,
  NIGHT
}
