import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { getSignedDistanceMin } from '@/utils/dial/polar';
import { type ICluster, listOffsets } from '@/utils/dial/titles/spreading';
import {
  buildTitleSector,
  type ITitleSector,
  type TTitleFormat
} from '@/utils/dial/titles/titleSectors';

// Drift is the angle, in minutes, from a title to the nearest edge of its item.
const MAX_FULL_SIZE_DRIFT_MIN = 10;
const MAX_WRAPPED_DRIFT_MIN = 45;

function measureDriftMin(cluster: ICluster<ITitleSector>): number {
  if (cluster.widthMin > MINUTES_PER_DAY) return Infinity;
  return Math.max(
    ...listOffsets(cluster).map(({ sector, offsetMin }) => Math.abs(offsetMin) - sector.spanMin / 2)
  );
}

// Lists the titles that overlap a neighbor before any nudge. The others were only pushed by these.
function listCompetingSectors({ sectors }: ICluster<ITitleSector>): ITitleSector[] {
  const competingSectors = sectors.slice(1).flatMap((sector, previousIndex) => {
    const previous = sectors[previousIndex];
    const distanceMin = Math.abs(getSignedDistanceMin(previous.anchorMin, sector.anchorMin));
    return 2 * distanceMin < previous.widthMin + sector.widthMin ? [previous, sector] : [];
  });
  return competingSectors.length > 0 ? competingSectors : sectors;
}

/**
 * Takes the mildest step that makes a crowded cluster narrower: level titles turn radial, titles
 * shrink, one unwraps, one is omitted. Returns null if the cluster needs none. A higher `index`
 * gives way first.
 */
export function reduceCluster(
  cluster: ICluster<ITitleSector>,
  maxDriftMin: number
): ITitleSector[] | null {
  if (cluster.sectors.length === 1) return null;
  const sectors = [...cluster.sectors].sort((first, second) => first.index - second.index);
  const driftMin = measureDriftMin(cluster);
  const changeFormat = (targets: ITitleSector[], format: TTitleFormat): ITitleSector[] =>
    sectors.map((sector) =>
      targets.includes(sector) ? buildTitleSector({ ...sector, format }) : sector
    );

  const levelSectors = sectors.filter(({ format }) => format === 'level');
  if (levelSectors.length > 0) return changeFormat(levelSectors, 'radial');

  const fullSizeSectors = sectors.filter(({ format }) => format === 'radial');
  if (driftMin > MAX_FULL_SIZE_DRIFT_MIN && fullSizeSectors.length > 0)
    return changeFormat(fullSizeSectors, 'small');

  const wrappedSector = sectors.findLast(({ fittedText }) => fittedText.lineCount > 1);
  if (driftMin > MAX_WRAPPED_DRIFT_MIN && wrappedSector)
    return changeFormat([wrappedSector], 'singleLine');

  if (driftMin <= maxDriftMin) return null;
  const omittedIndex = Math.max(...listCompetingSectors(cluster).map(({ index }) => index));
  return sectors.filter(({ index }) => index !== omittedIndex);
}
