export enum EFieldKind {
  TITLE = 'title',
  TIMES = 'times',
  SWITCH = 'switch',
  COLOR = 'color',
  DAY = 'day',
  EARLY_ALERT = 'earlyAlert',
  /** A row that names the repeat and opens its page. */
  REPEAT_LINK = 'repeatLink',
  /** All the controls of a repeat, in cards of their own. */
  REPEAT = 'repeat'
}
