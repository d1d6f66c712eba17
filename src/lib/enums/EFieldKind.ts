export enum EFieldKind {
  TITLE = 'title',
  TIME = 'time',
  SWITCH = 'switch',
  COLOR = 'color',
  WEEKDAYS = 'weekdays',
  DAY = 'day'
}
