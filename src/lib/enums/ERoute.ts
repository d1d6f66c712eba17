export enum ERoute {
  DIAL = 'Dial',
  ITEM_EDITOR = 'ItemEditor',
  ITEM_CHOOSER = 'ItemChooser',
  ITEM_ACTIONS = 'ItemActions',
  DAY_NOTE = 'DayNote',
  CALENDAR = 'Calendar',
  ROUTINES = 'Routines',
  ROUTINE_EDITOR = 'RoutineEditor',
  DAYS_OFF = 'DaysOff',
  ANYTIME = 'Anytime',
  LEFTOVERS = 'Leftovers',
  EVENT = 'Event',
  SETTINGS = 'Settings',
  DOCUMENT = 'Document',
  PAYWALL = 'Paywall'
}
