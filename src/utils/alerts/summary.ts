import { DAWN_MIN, MS_PER_DAY } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence, TTask } from '@/lib/types/occurrences';
import type { IAlertContext, ICandidate } from '@/utils/alerts/candidates';
import { addDays } from '@/utils/dayKeys';
import { getEndMin, isFirstHalf, isSecondHalf, isTask } from '@/utils/items/itemTimes';
import { foldTitle } from '@/utils/items/titleSuggestions';
import { getClockReading, getInstantMs } from '@/utils/wallClock';

type TTaskStatus = 'done' | 'passed' | 'remaining';

// An alert's text is fixed when it is scheduled, so the status is as of `summaryMin`.
function getTaskStatus({ done, endMin }: TTask, summaryMin: number): TTaskStatus {
  if (done) return 'done';
  return endMin <= summaryMin ? 'passed' : 'remaining';
}

// A split task counts on the day that it starts. The next day counts it too if it was ticked after
// that day's summary or still runs, but never as passed, since few people tick their sleep.
function isCounted(task: TTask, { clock, settings: { summaryMin } }: IAlertContext): boolean {
  if (task.source === 'calendar') return false;
  if (!isSecondHalf(task)) return true;
  return task.done
    ? task.updatedAt >= getInstantMs(task.when.dayKey, summaryMin, clock.zone)
    : getTaskStatus(task, summaryMin) === 'remaining';
}

function describeCounts(dayKey: TDayKey, context: IAlertContext): string {
  const { settings, localizer, readDay } = context;
  const { getText } = localizer;
  const counts = { done: 0, passed: 0, remaining: 0 };
  for (const task of readDay(dayKey).filter(isTask))
    if (isCounted(task, context)) counts[getTaskStatus(task, settings.summaryMin)] += 1;

  return (['done', 'passed', 'remaining'] as const)
    .filter((state) => counts[state] > 0 || state === 'remaining')
    .map((state) => getText(`summary.${state}`, { count: counts[state] }))
    .join(getText('time.listSeparator'));
}

function describeTomorrow(dayKey: TDayKey, { localizer, readDay }: IAlertContext): string {
  const { getText, formatTime } = localizer;
  const openItems = readDay(addDays(dayKey, 1)).filter((item) => !item.done);

  // Sleep that starts after midnight ends today. Only its title tells it from an early shift.
  const sleepTitle = foldTitle(getText('onboarding.sleepTitle'));
  const isTonight = (item: IOccurrence): boolean =>
    isSecondHalf(item) || (item.startMin < DAWN_MIN && foldTitle(item.title) === sleepTitle);
  const startingItems = openItems.filter((item) => !isTonight(item));
  const firstItem = startingItems.find((item) => !isFirstHalf(item)) ?? startingItems.at(0);
  if (!firstItem) return getText('summary.nothingTomorrow');

  // The system's backup copies scheduled alerts, so they never hold an event's title.
  const time = formatTime(firstItem.startMin);
  if (firstItem.source === 'calendar') return getText('summary.firstEvent', { time });

  // A day that holds only the end of one night and the start of the next does not start with the latter.
  const endingNight = isFirstHalf(firstItem) && openItems.findLast(isTonight);
  if (endingNight && getEndMin(endingNight) < firstItem.startMin)
    return getText('summary.freeTomorrow', {
      start: formatTime(getEndMin(endingNight)),
      end: time
    });
  return getText('summary.firstItem', { title: firstItem.title, time });
}

function describeDay(dayKey: TDayKey, fireAtMs: number, context: IAlertContext): string {
  const { clock, localizer, trialEndMs } = context;
  const summary = localizer.getText('summary.body', {
    counts: describeCounts(dayKey, context),
    tomorrow: describeTomorrow(dayKey, context)
  });

  const isLastOfTrial = fireAtMs < trialEndMs && trialEndMs <= fireAtMs + MS_PER_DAY;
  if (!isLastOfTrial) return summary;
  const trialEnd = getClockReading(trialEndMs, clock.zone);
  return localizer.getText(
    trialEnd.todayKey === dayKey ? 'summary.trialEndsToday' : 'summary.trialEndsTomorrow',
    { summary, time: localizer.formatTime(trialEnd.minuteOfDay) }
  );
}

export function buildSummaryCandidate(dayKey: TDayKey, context: IAlertContext): ICandidate {
  const { clock, settings, localizer } = context;
  const fireAtMs = getInstantMs(dayKey, settings.summaryMin, clock.zone);
  return {
    id: `summary-${fireAtMs}`,
    fireAtMs,
    buildContent: () => ({
      title: localizer.getText('summary.title'),
      body: describeDay(dayKey, fireAtMs, context),
      dayKey
    })
  };
}
