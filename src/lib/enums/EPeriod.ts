/** The unit of a typed interval. Vocabularies list their words in this order. */
export enum EPeriod {
  DAY = 1,
  WEEK,
  MONTH,
  YEAR
}
