import { ITEM_COLORS, PALETTES } from '@/lib/constants/palettes';
import {
  buildShape,
  getAppearance,
  getTitleColor,
  getWedgeOpacity
} from '@/utils/dial/shapeStyles';

import { buildItem } from '../../support/builders';

const CLOCK = { todayKey: '2027-01-07', minuteOfDay: 600 };

const parseColor = (hexColor) =>
  hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function measureTitleContrast(color, appearance, scheme) {
  const opacity = getWedgeOpacity(appearance, scheme);
  const wedge = parseColor(PALETTES.dark[color]);
  const background = parseColor(PALETTES[scheme].page).map(
    (value, index) => value + (wedge[index] - value) * opacity
  );
  const luminances = [background, parseColor(getTitleColor(color, appearance, scheme))].map(
    getLuminance
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['dark', 'light'])(
  'gives every title a contrast of 4.5 on its wedge in the %s theme',
  (scheme) => {
    for (const color of [...ITEM_COLORS, 'neutral'])
      for (const appearance of ['past', 'current', 'upcoming', 'due', 'preview', 'timeless'])
        expect(measureTitleContrast(color, appearance, scheme)).toBeGreaterThanOrEqual(4.5);
  }
);

it.each([
  ['due', '09:00', false, true],
  ['ticked', '09:00', true, false],
  ['upcoming', '11:00', false, false]
])('tells whether a %s reminder is hollow', (_, time, done, isHollow) => {
  const reminder = buildItem('Meds', time, undefined, { done });
  expect(buildShape(reminder, 0, getAppearance(reminder, CLOCK)).fillOpacity === 0).toBe(isHollow);
});
