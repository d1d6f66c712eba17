import type { IClockReading } from '@/lib/types/calendar';
import type { TAppearance } from '@/lib/types/dial';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { IFontSizeRange } from '@/utils/dial/fontSizes';
import { getMinuteAt } from '@/utils/dial/polar';
import { type IRingPlacement, packRings } from '@/utils/dial/ringPacking';
import { getAppearance } from '@/utils/dial/shapeStyles';
import { type ITitleLayout, layOutTitles } from '@/utils/dial/titles/titleLayout';
import { getEndMin } from '@/utils/items/itemTimes';

const TITLE_PRIORITY: TAppearance[] = ['current', 'due', 'upcoming', 'timeless', 'past', 'preview'];

/** An item with everything that the dial draws for it. */
export interface IDialEntry extends IRingPlacement<IOccurrence> {
  appearance: TAppearance;
  titleLayout: ITitleLayout | null;
}

export interface IDialLayout {
  /** In chronological order. */
  entries: IDialEntry[];
  /** The items that fit on no ring. */
  overflow: IOccurrence[];
}

// Within one appearance, the item nearest to the present comes first.
function compareTitlePriority(first: IDialEntry, second: IDialEntry): number {
  const direction = first.appearance === 'past' || first.appearance === 'due' ? -1 : 1;
  return (
    TITLE_PRIORITY.indexOf(first.appearance) - TITLE_PRIORITY.indexOf(second.appearance) ||
    direction * (first.item.startMin - second.item.startMin)
  );
}

/** With a null `clock` every item is `timeless`, and with null `fontSizes` none has a title. */
export function layOutDial(
  items: IOccurrence[],
  clock: IClockReading | null,
  fontSizes: IFontSizeRange | null
): IDialLayout {
  const { placements, overflow } = packRings(items);
  const entries = placements.map<IDialEntry>((placement) => ({
    ...placement,
    appearance: clock ? getAppearance(placement.item, clock) : 'timeless',
    titleLayout: null
  }));

  if (fontSizes) {
    const rankedEntries = [...entries].sort(compareTitlePriority);
    layOutTitles(rankedEntries, fontSizes).forEach((titleLayout, index) => {
      rankedEntries[index].titleLayout = titleLayout;
    });
  }
  return { entries, overflow };
}

/** Tells whether an entry's title lies in the wedge of one of `tasks`. */
export function isTitleInWedges({ titleLayout }: IDialEntry, tasks: IDialEntry[]): boolean {
  if (!titleLayout) return false;
  const titleMin = getMinuteAt(titleLayout.center);
  return tasks.some(({ item }) => item.startMin <= titleMin && titleMin <= getEndMin(item));
}
