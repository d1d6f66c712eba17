import { ITEM_COLORS, type TItemColor } from '@/lib/constants/palettes';
import type { IDraft, IEditorContext } from '@/lib/types/drafts';
import { getEndMin } from '@/utils/items/itemTimes';
import { foldTitle } from '@/utils/items/titleSuggestions';

const AUTOMATIC_COLORS = ITEM_COLORS.filter((color) => color !== 'red');
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65_521;

/** Lists the automatic colors, starting from one that depends on `foldedTitle` alone. */
function listCandidateColors(foldedTitle: string): TItemColor[] {
  let hash = AUTOMATIC_COLORS.indexOf('cyan');
  for (let index = 0; index < foldedTitle.length; index++)
    hash = (hash * HASH_MULTIPLIER + foldedTitle.charCodeAt(index)) % HASH_MODULUS;
  return AUTOMATIC_COLORS.map(
    (_, offset) => AUTOMATIC_COLORS[(hash + offset) % AUTOMATIC_COLORS.length]
  );
}

/** Returns the color that the title already has, or else one that the items before, after and around it lack. */
export function pickAutomaticColor(
  { title, dayKey, times }: IDraft,
  { readDay, getRecentTitles }: Pick<IEditorContext, 'readDay' | 'getRecentTitles'>
): TItemColor {
  const foldedTitle = foldTitle(title);
  const dayItems = readDay(dayKey).filter(({ source }) => source !== 'calendar');
  const previousUse =
    dayItems.find((item) => foldTitle(item.title) === foldedTitle) ??
    (foldedTitle === '' ? undefined : getRecentTitles().get(foldedTitle));
  if (previousUse) return previousUse.color;

  const neighborColors = [
    dayItems.findLast(({ startMin }) => startMin <= times.startMin)?.color,
    dayItems.find(({ startMin }) => startMin > times.startMin)?.color,
    dayItems.find((item) => getEndMin(item) > times.startMin)?.color
  ];
  return listCandidateColors(foldedTitle).filter((color) => !neighborColors.includes(color))[0];
}
