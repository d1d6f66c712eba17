import type { ILocalizer } from '@/i18n/localizer';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { Item } from '@/lib/types/Item';
import type { IFitResult } from '@/utils/replanning/fitItems';
import type { ITaskMove } from '@/utils/replanning/taskMoves';

const MAX_NAMED_ITEMS = 3;

/** Names the first few of `items` and counts the rest: `Mail, Lunch, Gym +2`. */
export function formatFirstTitles(items: Item[], { formatTitles }: ILocalizer): string {
  const titles = formatTitles(items.slice(0, MAX_NAMED_ITEMS));
  return items.length > MAX_NAMED_ITEMS ? `${titles} +${items.length - MAX_NAMED_ITEMS}` : titles;
}

function describeMove(move: ITaskMove, { getText, formatTime }: ILocalizer): string {
  const { entry, precedingFixedTask, followingFixedTask } = move;
  const { title } = entry.task;
  const start = formatTime(move.startMin % MINUTES_PER_DAY);
  const end = formatTime(move.endMin % MINUTES_PER_DAY || MINUTES_PER_DAY);

  if (followingFixedTask) {
    const isAdjacent = followingFixedTask.when.startMin === move.endMin % MINUTES_PER_DAY;
    const textKey = isAdjacent ? 'replan.endsAtFixed' : 'replan.overlapsFixed';
    return getText(textKey, { title, end, fixedTitle: followingFixedTask.title });
  }
  if (precedingFixedTask)
    return getText('replan.startsAfterFixed', {
      title,
      start,
      fixedTitle: precedingFixedTask.title
    });
  if (move.startMin === entry.startMin) return getText('replan.stretched', { title, end });
  return getText('replan.moved', { title, start });
}

/** Describes the first move on one line and the others on a second. */
export function describeMoves(moves: ITaskMove[], localizer: ILocalizer): string {
  if (moves.length <= 2) return moves.map((move) => describeMove(move, localizer)).join('\n');
  const laterTasks = moves.slice(1).map(({ entry }) => entry.task);
  return [
    describeMove(moves[0], localizer),
    localizer.getText('replan.alsoMoved', { titles: formatFirstTitles(laterTasks, localizer) })
  ].join('\n');
}

/** Describes what was fitted in on one line, and what no gap holds on a second. */
export function describeFit({ placements, unfitItems }: IFitResult, localizer: ILocalizer): string {
  const { getText, formatTime } = localizer;
  const lines: string[] = [];
  if (placements.length === 1) {
    const [{ item, when }] = placements;
    lines.push(getText('replan.moved', { title: item.title, start: formatTime(when.startMin) }));
  }
  if (placements.length > 1) {
    const items = placements.map(({ item }) => item);
    lines.push(getText('replan.fittedIn', { titles: formatFirstTitles(items, localizer) }));
  }
  if (unfitItems.length > 0)
    lines.push(getText('replan.noGap', { titles: formatFirstTitles(unfitItems, localizer) }));
  return lines.join('\n');
}
