/** What an alert's `extend` action adds to a task, or waits before it rings a reminder again. */
export const ALERT_EXTENSION_MIN = 10;

/** The alert that asks the user to open the app once the scheduled ones have run out. */
export const REFILL_ALERT_ID = 'refill';
