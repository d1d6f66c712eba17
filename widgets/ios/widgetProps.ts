import { TODAY_URL } from '@/lib/constants/brand';
import { RINGS, TRACK } from '@/lib/constants/dial';
import { PALETTES, type TColorScheme, type TColorToken } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { ILiveTask } from '@/lib/types/ILiveActivity';
import type { Settings } from '@/lib/types/Settings';
import type { IWidgetCaption, IWidgetFrame } from '@/utils/widgets/frames';

// A widget's layout runs in the extension, with no imports, so everything it needs is a prop.
// Props are stored in a property list and must contain no null.

const OUTER_DIAMETER = 2 * TRACK.radius + TRACK.width;
const MARK_DURATION_MIN = 14;

// A stroke cannot be outlined, so opacity alone shows the state.
const STATE_OPACITIES = { past: 0.25, current: 1, upcoming: 0.6 };

/** Part of a circle. Lengths are fractions of the ring's outer diameter, angles of a full turn. */
export interface IRingStroke {
  diameter: number;
  lineWidth: number;
  start: number;
  sweep: number;
  opacity: number;
  color: TColorToken;
}

export interface IRingProps extends IWidgetCaption {
  strokes: IRingStroke[];
  theme: Settings['theme'];
  palettes: Record<TColorScheme, Record<TColorToken, string>>;
  url: string;
}

export interface IActivityProps extends Omit<ILiveTask, 'color'> {
  colors: { task: string; text: string; secondary: string; background: string };
}

function buildStroke(
  startMin: number,
  endMin: number | null,
  ring: typeof TRACK,
  color: TColorToken,
  opacity: number
): IRingStroke {
  return {
    diameter: (2 * ring.radius + ring.width) / OUTER_DIAMETER,
    lineWidth: ring.width / OUTER_DIAMETER,
    start: (endMin === null ? startMin - MARK_DURATION_MIN / 2 : startMin) / MINUTES_PER_DAY,
    sweep: (endMin === null ? MARK_DURATION_MIN : endMin - startMin) / MINUTES_PER_DAY,
    opacity,
    color
  };
}

export function buildRingProps(
  { arcs, handMin }: IWidgetFrame,
  caption: IWidgetCaption,
  theme: Settings['theme']
): IRingProps {
  const strokes = [
    buildStroke(0, MINUTES_PER_DAY, TRACK, 'text', 0.1),
    ...arcs.map((arc) =>
      buildStroke(
        arc.startMin,
        arc.endMin,
        RINGS[arc.ringIndex],
        arc.color,
        STATE_OPACITIES[arc.state]
      )
    ),
    ...(handMin === null ? [] : [buildStroke(handMin, null, TRACK, 'text', 1)])
  ];
  return { ...caption, strokes, theme, palettes: PALETTES, url: TODAY_URL };
}

/** The Dynamic Island is always black, so an activity uses the dark palette. */
export function buildActivityProps({ color, ...task }: ILiveTask): IActivityProps {
  const { text, secondary, page } = PALETTES.dark;
  return { ...task, colors: { task: PALETTES.dark[color], text, secondary, background: page } };
}
