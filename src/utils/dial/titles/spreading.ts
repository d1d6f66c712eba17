import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { getSignedDistanceMin } from '@/utils/dial/polar';

/** A sector of the dial that should be centered on `anchorMin`. */
export interface ISector {
  anchorMin: number;
  widthMin: number;
}

/** Sectors that lie edge to edge, clockwise from `startMin`. */
export interface ICluster<TSector> {
  sectors: TSector[];
  startMin: number;
  widthMin: number;
}

// The merged start minimizes the sum of the sectors' squared offsets.
function mergeClusters<TSector>(
  first: ICluster<TSector>,
  second: ICluster<TSector>
): ICluster<TSector> {
  const sectors = [...first.sectors, ...second.sectors];
  const overlapMin = first.startMin + first.widthMin - second.startMin;
  return {
    sectors,
    startMin: first.startMin - (overlapMin * second.sectors.length) / sectors.length,
    widthMin: first.widthMin + second.widthMin
  };
}

function overlapsLast(clusters: ICluster<unknown>[], startMin: number): boolean {
  const last = clusters.at(-1);
  return last !== undefined && last.startMin + last.widthMin > startMin;
}

function appendCluster<TSector>(clusters: ICluster<TSector>[], cluster: ICluster<TSector>): void {
  if (!overlapsLast(clusters, cluster.startMin)) return void clusters.push(cluster);
  const [last] = clusters.splice(-1);
  appendCluster(clusters, mergeClusters(last, cluster));
}

/**
 * Moves sectors apart as little as possible, keeping their order (pool adjacent violators, on a
 * circle). If they exceed a full turn, the result is one cluster wider than a day.
 */
export function spreadSectors<TSector extends ISector>(sectors: TSector[]): ICluster<TSector>[] {
  const clusters: ICluster<TSector>[] = [];
  for (const sector of [...sectors].sort((first, second) => first.anchorMin - second.anchorMin)) {
    const { anchorMin, widthMin } = sector;
    appendCluster(clusters, { sectors: [sector], startMin: anchorMin - widthMin / 2, widthMin });
  }
  while (clusters.length > 1 && overlapsLast(clusters, clusters[0].startMin + MINUTES_PER_DAY)) {
    const [first] = clusters.splice(0, 1);
    appendCluster(clusters, { ...first, startMin: first.startMin + MINUTES_PER_DAY });
  }
  return clusters;
}

/** Lists a cluster's sectors with the signed distance of each from its anchor. */
export function listOffsets<TSector extends ISector>({
  sectors,
  startMin
}: ICluster<TSector>): { sector: TSector; offsetMin: number }[] {
  let endMin = startMin;
  return sectors.map((sector) => {
    endMin += sector.widthMin;
    return {
      sector,
      offsetMin: getSignedDistanceMin(sector.anchorMin, endMin - sector.widthMin / 2)
    };
  });
}
