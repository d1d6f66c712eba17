import { formatTime24, type ILocalizer } from '@/i18n/localizer';
import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading } from '@/lib/types/calendar';
import type { IAlert } from '@/lib/types/Notifier';
import type { TReadDay } from '@/lib/types/occurrences';
import type { Settings } from '@/lib/types/Settings';
import {
  describeItemEvents,
  describeSummary,
  type IAlertContent
} from '@/utils/alerts/alertContent';
import { type IItemEvent, listItemEvents } from '@/utils/alerts/itemEvents';
import { addDays } from '@/utils/dayKeys';
import { getClockReading, getInstantMs } from '@/utils/wallClock';

// iOS keeps 64 pending notifications.
const MAX_ALERTS = 60;
const LOOKAHEAD_DAYS = 366;

export const REFILL_ALERT_ID = 'refill';

interface IAlertPlanInput {
  clock: IClockReading;
  settings: Pick<Settings, 'startEndAlerts' | 'summaryEnabled' | 'summaryMin'>;
  localizer: ILocalizer;
  readDay: TReadDay;
}

// Text is built only for the candidates that are kept.
interface ICandidate {
  id: string;
  fireAtMs: number;
  buildContent: () => IAlertContent;
}

/** Lists future alerts in order, stopping after the day that exceeds `MAX_ALERTS`. */
function listCandidates({ clock, settings, localizer, readDay }: IAlertPlanInput): ICandidate[] {
  const candidates: ICandidate[] = [];
  const eventsByInstant = new Map<number, IItemEvent[]>();

  function addCandidate(kind: string, fireAtMs: number, buildContent: () => IAlertContent): void {
    if (fireAtMs > clock.nowMs)
      candidates.push({ id: `${kind}-${fireAtMs}`, fireAtMs, buildContent });
  }

  function addItemEvent(event: IItemEvent): void {
    const events = eventsByInstant.get(event.fireAtMs) ?? [];
    events.push(event);
    eventsByInstant.set(event.fireAtMs, events);
    if (events.length === 1)
      addCandidate('items', event.fireAtMs, () => describeItemEvents(events, localizer, readDay));
  }

  for (let dayIndex = 0; dayIndex < LOOKAHEAD_DAYS && candidates.length <= MAX_ALERTS; dayIndex++) {
    const dayKey = addDays(clock.todayKey, dayIndex);
    if (settings.startEndAlerts) listItemEvents(dayKey, clock.zone, readDay).forEach(addItemEvent);
    if (settings.summaryEnabled) {
      addCandidate('summary', getInstantMs(dayKey, settings.summaryMin, clock.zone), () =>
        describeSummary(dayKey, settings.summaryMin, localizer, readDay)
      );
    }
  }
  return candidates.sort((first, second) => first.fireAtMs - second.fireAtMs);
}

function buildAlert({ id, fireAtMs, buildContent }: ICandidate, zone: string): IAlert {
  const { title, body, target } = buildContent();
  const { todayKey, minuteOfDay } = getClockReading(fireAtMs, zone);
  return {
    id,
    fireAt: new Date(fireAtMs),
    title,
    body,
    payload: { ...target, wallTime: `${todayKey}T${formatTime24(minuteOfDay)}` }
  };
}

/** Returns the nearest 60 alerts and, if there are more, one that asks the user to open the app. */
export function planAlerts(input: IAlertPlanInput): IAlert[] {
  const { clock, localizer } = input;
  const candidates = listCandidates(input);
  const keptCandidates = candidates.slice(0, MAX_ALERTS);

  if (candidates.length > MAX_ALERTS) {
    const fireAtMs = candidates[MAX_ALERTS - 1].fireAtMs + MS_PER_MINUTE;
    keptCandidates.push({
      id: REFILL_ALERT_ID,
      fireAtMs,
      buildContent: () => ({
        title: localizer.getText('alerts.refillTitle'),
        body: localizer.getText('alerts.refillBody'),
        target: { dayKey: getClockReading(fireAtMs, clock.zone).todayKey }
      })
    });
  }
  return keptCandidates.map((candidate) => buildAlert(candidate, clock.zone));
}
