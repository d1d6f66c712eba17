import { REFILL_ALERT_ID } from '@/lib/constants/alerts';
import { EARLY_ALERT_OPTIONS_MIN } from '@/lib/constants/limits';
import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IAlert } from '@/lib/types/Notifier';
import type { IAlertContext, ICandidate } from '@/utils/alerts/candidates';
import { createItemCandidateLister, listSnoozeCandidates } from '@/utils/alerts/itemCandidates';
import { buildSummaryCandidate } from '@/utils/alerts/summary';
import { addDays } from '@/utils/dayKeys';
import { getClockReading, getInstantMs } from '@/utils/wallClock';
import { formatWallTime } from '@/utils/wallTime';

// iOS keeps 64 pending notifications.
const MAX_ALERTS = 60;
const LOOKAHEAD_DAYS = 366;
const MAX_EARLY_ALERT_MS = Math.max(...EARLY_ALERT_OPTIONS_MIN) * MS_PER_MINUTE;

// A day's first alert can be an early one, on the evening before.
function isFullBefore(dayKey: TDayKey, zone: string, candidates: ICandidate[]): boolean {
  if (candidates.length <= MAX_ALERTS) return false;
  const firstAlertMs = getInstantMs(dayKey, 0, zone) - MAX_EARLY_ALERT_MS;
  return candidates.filter(({ fireAtMs }) => fireAtMs < firstAlertMs).length > MAX_ALERTS;
}

/** Lists future alerts in order, reading only as many days as it takes to exceed `MAX_ALERTS`. */
function listCandidates(context: IAlertContext): ICandidate[] {
  const { clock, settings } = context;
  const isFuture = ({ fireAtMs }: ICandidate): boolean => fireAtMs > clock.nowMs;
  const listItemCandidates = createItemCandidateLister(context);
  const candidates = settings.startEndAlerts ? listSnoozeCandidates(context).filter(isFuture) : [];

  for (let dayIndex = 0; dayIndex < LOOKAHEAD_DAYS; dayIndex++) {
    const dayKey = addDays(clock.todayKey, dayIndex);
    if (isFullBefore(dayKey, clock.zone, candidates)) break;

    const dayCandidates = settings.startEndAlerts ? listItemCandidates(dayKey) : [];
    if (settings.summaryEnabled) dayCandidates.push(buildSummaryCandidate(dayKey, context));
    candidates.push(...dayCandidates.filter(isFuture));
  }
  return candidates.sort((first, second) => first.fireAtMs - second.fireAtMs);
}

function buildRefillCandidate(fireAtMs: number, { clock, localizer }: IAlertContext): ICandidate {
  return {
    id: REFILL_ALERT_ID,
    fireAtMs,
    buildContent: () => ({
      title: localizer.getText('alerts.refillTitle'),
      body: localizer.getText('alerts.refillBody'),
      dayKey: getClockReading(fireAtMs, clock.zone).todayKey
    })
  };
}

function buildAlert(
  { id, fireAtMs, buildContent }: ICandidate,
  { clock, trialEndMs }: IAlertContext
): IAlert {
  const { title, body, ...target } = buildContent();
  const { todayKey, minuteOfDay } = getClockReading(fireAtMs, clock.zone);
  const payload = { ...target, fireAtMs, wallTime: formatWallTime(todayKey, minuteOfDay) };

  // A read-only app would refuse the action, and in the background it could not say so.
  if (fireAtMs >= trialEndMs) delete payload.actions;
  return { id, fireAt: new Date(fireAtMs), title, body, payload };
}

/** Returns the nearest 60 alerts and, if there are more, one that asks the user to open the app. */
export function listUpcomingAlerts(context: IAlertContext): IAlert[] {
  const candidates = listCandidates(context);
  const keptCandidates = candidates.slice(0, MAX_ALERTS);
  if (candidates.length > MAX_ALERTS)
    keptCandidates.push(
      buildRefillCandidate(candidates[MAX_ALERTS - 1].fireAtMs + MS_PER_MINUTE, context)
    );
  return keptCandidates.map((candidate) => buildAlert(candidate, context));
}
