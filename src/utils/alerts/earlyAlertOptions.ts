import type { ILocalizer } from '@/i18n/localizer';
import { EARLY_ALERT_OPTIONS_MIN } from '@/lib/constants/limits';

/** Returns the choices for an early alert. A value is in minutes, and 0 is none. */
export function listEarlyAlertOptions({
  getText,
  formatDuration
}: ILocalizer): { value: number; label: string }[] {
  return EARLY_ALERT_OPTIONS_MIN.map((value) => ({
    value,
    label: value === 0 ? getText('alerts.noEarly') : formatDuration(value)
  }));
}
