export enum ERoute {
  DIAL = 'Dial',
  ITEM_EDITOR = 'ItemEditor',
  ITEM_CHOOSER = 'ItemChooser',
  TASK_ACTIONS = 'TaskActions',
  DAY_NOTE = 'DayNote',
  CALENDAR = 'Calendar',
  ROUTINES = 'Routines',
  ROUTINE_EDITOR = 'RoutineEditor',
  SETTINGS = 'Settings',
  DOCUMENT = 'Document',
  PAYWALL = 'Paywall'
}
