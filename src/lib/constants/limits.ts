export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 280;
export const MIN_TASK_DURATION_MIN = 5;
export const DEFAULT_TASK_DURATION_MIN = 30;
export const SNAP_STEP_MIN = 5;
export const ROUTINE_HORIZON_DAYS = 30;
export const MAX_WEEK_INTERVAL = 8;
export const MAX_MONTH_INTERVAL = 12;
export const MIN_CYCLE_DAYS = 2;
export const MAX_CYCLE_DAYS = 56;
export const MAX_ENTRY_LINES = 50;

/** For this long after its end, a task is assumed to be running over. */
export const MAX_OVERRUN_MIN = 60;

/** The choices for an early alert. 0 is none. */
export const EARLY_ALERT_OPTIONS_MIN = [0, 5, 10, 15, 30, 60];
