import type { IPoint } from '@/utils/dial/polar';
import type { IMonthCell } from '@/utils/month/monthCells';
import { buildRingStrokes, type IStroke } from '@/utils/month/ringStrokes';

const RING = { radius: 18.5, width: 3 };
const DAYS_OFF_BAND = { color: 'accent', width: 44, opacity: 0.16 } as const;
const SELECTION = { color: 'accent', width: 31 } as const;
const MARK_OFFSET_Y = 10;
const MARK_OFFSET_X = 4;
const DOT_SIZE = 4;
const NOTE_LINE = { length: 5, width: 2 };

// Not every renderer draws the caps of a line with no length.
const MIN_LINE_LENGTH = 0.01;

/** Builds a level line with round ends, centered on a point. Without a `length` it is a disc. */
function buildCapsule(
  { x, y }: IPoint,
  style: Omit<IStroke, 'path'>,
  length = MIN_LINE_LENGTH
): IStroke {
  return { ...style, path: `M${x - length / 2} ${y}h${length}`, lineCap: 'round' };
}

function buildBand({ isDayOff, center }: IMonthCell, previousCell?: IMonthCell): IStroke[] {
  if (!isDayOff) return [];
  if (!previousCell?.isDayOff || previousCell.center.y !== center.y)
    return [buildCapsule(center, DAYS_OFF_BAND)];
  const length = center.x - previousCell.center.x;
  return [buildCapsule({ x: center.x - length / 2, y: center.y }, DAYS_OFF_BAND, length)];
}

// The dot for items and the line for a note lie side by side under the date.
function buildMarks({ center, itemCount, hasNote, isSelected }: IMonthCell): IStroke[] {
  const color = isSelected ? 'onFill' : 'secondary';
  const offsetX = itemCount > 0 && hasNote ? MARK_OFFSET_X : 0;
  const y = center.y + MARK_OFFSET_Y;
  const marks: IStroke[] = [];
  if (itemCount > 0)
    marks.push(buildCapsule({ x: center.x - offsetX, y }, { color, width: DOT_SIZE }));
  if (hasNote) {
    const { length, width } = NOTE_LINE;
    marks.push(buildCapsule({ x: center.x + offsetX, y }, { color, width }, length));
  }
  return marks;
}

/** Builds everything that a month draws but its dates, from back to front. */
export function buildMonthStrokes(cells: IMonthCell[]): IStroke[] {
  return [
    ...cells.flatMap((cell, cellIndex) => buildBand(cell, cells[cellIndex - 1])),
    ...cells.flatMap((cell) => buildRingStrokes({ ...cell, ...RING })),
    ...cells.filter((cell) => cell.isSelected).map((cell) => buildCapsule(cell.center, SELECTION)),
    ...cells.flatMap(buildMarks)
  ];
}
