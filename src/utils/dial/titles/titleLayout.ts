import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';
import type { IFontSizeRange } from '@/utils/dial/fontSizes';
import { convertLengthToMinutes, getPoint, type IPoint } from '@/utils/dial/polar';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { getShapeInnerRadius } from '@/utils/dial/shapeGeometry';
import { reduceCluster } from '@/utils/dial/titles/crowding';
import { findFreeRadius, findFreeSpan, getSpanLengthMin } from '@/utils/dial/titles/freeSpace';
import { type ICluster, listOffsets, spreadSectors } from '@/utils/dial/titles/spreading';
import type { IFittedText } from '@/utils/dial/titles/textFitting';
import { buildTitleSector, type ITitleSector } from '@/utils/dial/titles/titleSectors';

const MAX_TITLE_COUNT = MINUTES_PER_DAY / 30;

// Order identifies a complete set of titles, so they can drift further than an incomplete one.
const MAX_DRIFT_MIN = { complete: 150, incomplete: 45 };

// Above this font size, in dial units, the dial is too small to keep a crowded day complete.
const MAX_COMPLETE_FONT_SIZE = 12;

type TPlacement = IRingPlacement<IItemTimes & { title: string }>;

export interface ITitleLayout extends IFittedText {
  center: IPoint;
  /** Clockwise radians, within a quarter turn of level. */
  rotation: number;
}

// Refits the titles that lie across a shape. Returns null if none does.
function avoidShapes(
  cluster: ICluster<ITitleSector>,
  placements: TPlacement[]
): ITitleSector[] | null {
  const sectors = listOffsets(cluster).map(({ sector, offsetMin }) => {
    const middleMin = sector.anchorMin + offsetMin;
    const widthMin =
      sector.format === 'level'
        ? sector.widthMin
        : convertLengthToMinutes(sector.fittedText.height, sector.freeRadius);
    const span = { fromMin: middleMin - widthMin / 2, toMin: middleMin + widthMin / 2 };
    const freeRadius = findFreeRadius(placements, span);
    return freeRadius < sector.freeRadius ? buildTitleSector({ ...sector, freeRadius }) : sector;
  });
  return sectors.some((sector, index) => sector !== cluster.sectors[index]) ? sectors : null;
}

// Each pass omits a title, or reduces its format or its radius, so the loop terminates.
function resolveClusters(
  initialSectors: ITitleSector[],
  placements: TPlacement[],
  canBeComplete: boolean
): ICluster<ITitleSector>[] {
  let sectors = initialSectors;
  for (;;) {
    const isComplete = canBeComplete && sectors.length === placements.length;
    const maxDriftMin = MAX_DRIFT_MIN[isComplete ? 'complete' : 'incomplete'];
    const clusters = spreadSectors(sectors);
    const revisions = clusters.map(
      (cluster) => reduceCluster(cluster, maxDriftMin) ?? avoidShapes(cluster, placements)
    );
    if (revisions.every((revision) => revision === null)) return clusters;
    sectors = clusters.flatMap((cluster, index) => revisions[index] ?? cluster.sectors);
  }
}

/**
 * Places titles so that none touches another, a shape or the center. `placements` are in order of
 * priority. The result has the same order, with null for a title that has no room.
 */
export function layOutTitles(
  placements: TPlacement[],
  fontSizes: IFontSizeRange
): (ITitleLayout | null)[] {
  const sectors = placements.slice(0, MAX_TITLE_COUNT).map((placement, index) => {
    const span = findFreeSpan(placement, placements);
    return buildTitleSector({
      index,
      title: placement.item.title,
      fontSizes,
      anchorMin: (span.fromMin + span.toMin) / 2,
      spanMin: getSpanLengthMin(span),
      freeRadius: getShapeInnerRadius(placement),
      format: 'level'
    });
  });
  const clusters = resolveClusters(sectors, placements, fontSizes.min <= MAX_COMPLETE_FONT_SIZE);

  const layouts: (ITitleLayout | null)[] = placements.map(() => null);
  for (const { sector, offsetMin } of clusters.flatMap(listOffsets)) {
    const center = getPoint(sector.anchorMin + offsetMin, sector.radius);
    const rotation = sector.format === 'level' ? 0 : Math.atan(center.y / center.x);
    layouts[sector.index] = { ...sector.fittedText, center, rotation };
  }
  return layouts;
}
