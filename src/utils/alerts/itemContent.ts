import type { ILocalizer } from '@/i18n/localizer';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { IAlertContent } from '@/utils/alerts/candidates';

/** The tasks that end and start in one minute. They share one alert. */
export interface ITaskBoundary {
  endedTasks: IOccurrence[];
  startedTasks: IOccurrence[];
}

export function describeReminder(
  reminder: IOccurrence,
  { formatTimes }: ILocalizer
): IAlertContent {
  const { id, title, dayKey, when } = reminder;
  return {
    title,
    body: formatTimes(when),
    dayKey,
    itemIds: [id],
    itemId: id,
    actions: ['done', 'extend']
  };
}

export function describeEarlyAlert(item: IOccurrence, localizer: ILocalizer): IAlertContent {
  const duration = localizer.formatDuration(item.earlyAlertMin);
  return {
    ...describeReminder(item, localizer),
    title: localizer.getText('alerts.early', { title: item.title, duration }),
    actions: ['done']
  };
}

export function describeBoundary(
  { endedTasks, startedTasks }: ITaskBoundary,
  { getText, formatTitles, formatTimes }: ILocalizer
): IAlertContent {
  const hasEndedTask = endedTasks.length > 0;
  const next = formatTitles(startedTasks);
  const endedKey = startedTasks.length > 0 ? 'alerts.endedAndNext' : 'alerts.ended';

  // The actions apply to what ended, or else to what starts, and only when that is a single task.
  const [actionTask, ...otherTasks] = hasEndedTask ? endedTasks : startedTasks;
  return {
    title: hasEndedTask ? getText(endedKey, { ended: formatTitles(endedTasks), next }) : next,
    body: formatTimes((startedTasks[0] ?? actionTask).when),
    dayKey: actionTask.dayKey,
    itemIds: [...endedTasks, ...startedTasks].map(({ id }) => id),
    ...(otherTasks.length === 0 && {
      itemId: actionTask.id,
      actions: hasEndedTask ? ['done', 'extend'] : ['done']
    })
  };
}

export function describeSnooze(item: IOccurrence, localizer: ILocalizer): IAlertContent {
  if (item.endMin === null) return describeReminder(item, localizer);
  return describeBoundary({ endedTasks: [item], startedTasks: [] }, localizer);
}
