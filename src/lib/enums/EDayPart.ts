/** A part of the day, which decides what an hour from 1 to 12 means. */
export enum EDayPart {
  AM = 1,
  PM,
  MORNING,
  MIDDAY,
  AFTERNOON,
  EVENING,
  NIGHT
}
