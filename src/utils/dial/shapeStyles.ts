import { type IRing, RINGS } from '@/lib/constants/dial';
import { PALETTES, type TColorScheme, type TItemColor } from '@/lib/constants/palettes';
import type { IClockReading } from '@/lib/types/calendar';
import type { TAppearance } from '@/lib/types/dial';
import type { IItemTimes } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { buildShapePath } from '@/utils/dial/shapeGeometry';
import { getItemState, isDueReminder } from '@/utils/items/itemTimes';

export interface IShape {
  path: string;
  fillOpacity: number;
  strokeWidth: number;
}

const SOLID = { fillOpacity: 1, strokeWidth: 0 };

// State is shown by fill, never by hue alone: past is dimmed, current is solid, upcoming is outlined.
const ARC_STYLES: Record<TAppearance, Omit<IShape, 'path'>> = {
  past: { fillOpacity: 0.36, strokeWidth: 0 },
  current: SOLID,
  upcoming: { fillOpacity: 0.24, strokeWidth: 1.4 },
  due: { fillOpacity: 0, strokeWidth: 2 },
  preview: { fillOpacity: 0.2, strokeWidth: 0 },
  timeless: SOLID
};
const DOT_STYLES = { ...ARC_STYLES, upcoming: SOLID };

const WEDGE_OPACITIES: Record<TAppearance, number> = {
  past: 0.1,
  current: 0.5,
  upcoming: 0.22,
  due: 0,
  preview: 0.06,
  timeless: 0.22
};
const WEDGE_STRENGTHS = { dark: 1, light: 4 / 3 };

// An item's color needs darkening to keep a contrast of 4.5 on its own wedge in the light theme.
const LIGHT_TITLE_BRIGHTNESS = 0.88;

export function getAppearance(item: IOccurrence, clock: IClockReading): TAppearance {
  if (item.isPreview) return 'preview';
  return isDueReminder(item, clock) ? 'due' : getItemState(item, clock);
}

/** Wedges take the dark theme's colors in both themes. */
export function getWedgeOpacity(appearance: TAppearance, scheme: TColorScheme): number {
  return WEDGE_OPACITIES[appearance] * WEDGE_STRENGTHS[scheme];
}

function darkenColor(hexColor: string): string {
  return hexColor.replace(/\w\w/g, (channel) =>
    Math.round(parseInt(channel, 16) * LIGHT_TITLE_BRIGHTNESS)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getTitleColor(
  color: TItemColor,
  appearance: TAppearance,
  scheme: TColorScheme
): string {
  const palette = PALETTES[scheme];
  if (appearance === 'current') return palette.text;
  if (appearance === 'past' || appearance === 'preview') return palette.secondary;
  return scheme === 'light' ? darkenColor(palette[color]) : palette[color];
}

/** Returns an item's arc or dot, as the app, the share image and the Android widget draw it. */
export function buildShape(
  times: IItemTimes,
  ringIndex: number,
  appearance: TAppearance,
  rings: readonly IRing[] = RINGS
): IShape {
  const styles = times.endMin === null ? DOT_STYLES : ARC_STYLES;
  return { path: buildShapePath(times, rings[ringIndex]), ...styles[appearance] };
}
