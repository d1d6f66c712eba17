export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 280;
export const MIN_TASK_DURATION_MIN = 5;
export const DEFAULT_TASK_DURATION_MIN = 30;
export const SNAP_STEP_MIN = 5;
export const ROUTINE_HORIZON_DAYS = 30;
