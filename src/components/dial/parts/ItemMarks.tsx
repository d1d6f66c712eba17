import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { DOT_RADIUS, RINGS } from '@/lib/constants/dial';
import type { IDialEntry } from '@/utils/dial/dialLayout';
import { buildArcPath, buildTickPath } from '@/utils/dial/paths';
import { getShapeCenter } from '@/utils/dial/shapeGeometry';
import { buildShape } from '@/utils/dial/shapeStyles';

// A ticked dot grows by this much, to hold its tick.
const DOT_GROWTH = 2.5;

function hasLeadIn({ item, appearance }: IDialEntry): boolean {
  return appearance === 'upcoming' && item.alerts && item.earlyAlertMin > 0 && item.startMin > 0;
}

function LeadIn({ entry: { item, ringIndex } }: { entry: IDialEntry }): ReactElement {
  const { palette } = useTheme();
  const alertMin = Math.max(item.startMin - item.earlyAlertMin, 0);
  return (
    <Path
      testID="lead-in"
      d={buildArcPath(alertMin, item.startMin, RINGS[ringIndex].radius)}
      fill="none"
      stroke={palette[item.color]}
      strokeOpacity={0.45}
      strokeWidth={3}
    />
  );
}

function Tick({ entry }: { entry: IDialEntry }): ReactElement {
  const { palette } = useTheme();
  const { item, ringIndex, appearance } = entry;
  const center = getShapeCenter(entry);
  return (
    <>
      {item.endMin === null && (
        <Circle
          cx={center.x}
          cy={center.y}
          r={DOT_RADIUS + DOT_GROWTH / 2}
          fill="none"
          stroke={palette[item.color]}
          strokeOpacity={buildShape(item, ringIndex, appearance).fillOpacity}
          strokeWidth={DOT_GROWTH}
        />
      )}
      <Path
        testID="tick"
        d={buildTickPath(center)}
        fill="none"
        stroke={appearance === 'timeless' ? palette.onFill : palette.text}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

/** Draws the lead-ins of early alerts and the ticks of finished items, above every shape. */
export function ItemMarks({ entries }: { entries: IDialEntry[] }): ReactElement {
  return (
    <>
      {entries.filter(hasLeadIn).map((entry) => (
        <LeadIn key={entry.item.id} entry={entry} />
      ))}
      {entries
        .filter(({ item }) => item.done)
        .map((entry) => (
          <Tick key={entry.item.id} entry={entry} />
        ))}
    </>
  );
}
