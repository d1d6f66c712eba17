import { TODAY_URL } from '@/lib/constants/brand';
import { ITEM_COLORS, PALETTES, type TColorScheme } from '@/lib/constants/palettes';
import { WIDGET_DIAL } from '@/lib/constants/widgets';
import { memoizeByKey } from '@/lib/memoize';
import type { ILiveTask } from '@/lib/types/ILiveActivity';
import type { Settings } from '@/lib/types/Settings';
import { getDurationMin } from '@/utils/items/itemTimes';
import type { IWidgetCaption, IWidgetFrame } from '@/utils/widgets/frames';
import type { IWidgetArc } from '@/utils/widgets/widgetArcs';

// A widget's layout runs in the extension, with no imports, so everything it needs is a prop.
// Props are stored in a property list and must contain no null. Every timeline entry repeats
// them, and the extension has 30 MB, so each list is packed into one string.

const COLOR_TOKENS = ['page', 'text', 'secondary', 'neutral', ...ITEM_COLORS] as const;

// The length of a reminder and of the hand, and what an arc leaves free before the next.
const MARK_MIN = 14;
const GAP_MIN = 4;

// A stroke cannot be outlined, so opacity alone shows the state.
const OPACITIES = { track: 0.1, past: 0.25, current: 1, upcoming: 0.6 };

const { size, ringRadii, ringWidths } = WIDGET_DIAL;
const DIAL_MEASURES = [size, ringRadii, ringWidths, MARK_MIN, GAP_MIN, OPACITIES] as const;
const DIAL_JSON = JSON.stringify(DIAL_MEASURES);

export type TDialMeasures = typeof DIAL_MEASURES;

export interface IRingProps extends IWidgetCaption {
  /**
   * Eight base-36 digits for each arc: its start (3), its length or 0 for a reminder (3), its
   * color's index (1), and twice its ring's index plus 1 if it is done (1).
   */
  arcs: string;
  /** -1 once the snapshot has run out. */
  handMin: number;
  /** The values of `COLOR_TOKENS`, separated by spaces. */
  dark: string;
  light: string;
  theme: Settings['theme'];
  /** `TDialMeasures` as JSON. */
  dial: string;
  url: string;
}

export interface IActivityProps extends Omit<ILiveTask, 'color'> {
  colors: { task: string; text: string; secondary: string; background: string };
}

const encodeColors = memoizeByKey(2, (scheme: TColorScheme) =>
  COLOR_TOKENS.map((token) => PALETTES[scheme][token]).join(' ')
);

function encodeNumber(value: number, digitCount: number): string {
  return value.toString(36).padStart(digitCount, '0');
}

// A timeline spans six days at most, and both widgets encode the same ones.
const encodeArcs = memoizeByKey(6, (arcs: IWidgetArc[]) =>
  arcs
    .map(
      (arc) =>
        encodeNumber(arc.startMin, 3) +
        encodeNumber(getDurationMin(arc), 3) +
        encodeNumber(COLOR_TOKENS.indexOf(arc.color), 1) +
        encodeNumber(2 * arc.ringIndex + Number(arc.done), 1)
    )
    .join('')
);

export function buildRingProps(
  { arcs, handMin }: IWidgetFrame,
  { title, detail }: IWidgetCaption,
  theme: Settings['theme']
): IRingProps {
  return {
    title,
    detail,
    arcs: encodeArcs(arcs),
    handMin: handMin ?? -1,
    dark: encodeColors('dark'),
    light: encodeColors('light'),
    theme,
    dial: DIAL_JSON,
    url: TODAY_URL
  };
}

/** The Dynamic Island is always black, so an activity uses the dark palette. */
export function buildActivityProps({ color, ...task }: ILiveTask): IActivityProps {
  const { text, secondary, page } = PALETTES.dark;
  return { ...task, colors: { task: PALETTES.dark[color], text, secondary, background: page } };
}
