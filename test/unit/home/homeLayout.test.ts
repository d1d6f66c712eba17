import fc from 'fast-check';

import { computeHomeLayout } from '@/utils/home/homeLayout';

function computeLayout(width, height, overrides = {}) {
  return computeHomeLayout({
    width,
    height,
    fontScale: 1,
    isLandscape: width >= 560 && width > 1.25 * height,
    isShort: height < 540,
    isTablet: Math.min(width, height) >= 600,
    isListOpen: false,
    ...overrides
  });
}

it('gives a 390-point phone a full-width dial, two rows and the week strip', () => {
  expect(computeLayout(390, 844 - 47 - 34)).toMatchObject({
    dialSize: 390,
    rowCount: 2,
    hasWeekStrip: true
  });
});

it.each([
  [320, 568],
  [390, 420]
])('shows one row at %i×%i', (width, height) => {
  expect(computeLayout(width, height).rowCount).toBe(1);
});

it.each([
  [320, 568, false],
  [375, 667, false],
  [390, 844, true],
  [820, 1180, true]
])('has room for both Anytime and a card at %i×%i: %s', (width, height, expected) => {
  expect(computeLayout(width, height).hasRoomForAll).toBe(expected);
});

it('fills a tablet with the dial', () => {
  expect(computeLayout(820, 1180).dialSize).toBeGreaterThan(0.9 * 820);
});

it('keeps the dial inside its column in any window', () => {
  const windowArbitrary = fc.record({
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 320, max: 1400 }),
    fontScale: fc.constantFrom(1, 1.3, 2),
    isListOpen: fc.boolean()
  });
  fc.assert(
    fc.property(windowArbitrary, ({ width, height, ...overrides }) => {
      const { dialSize, dialColumnWidth } = computeLayout(width, height, overrides);
      expect(dialSize).toBeGreaterThanOrEqual(120);
      expect(dialSize).toBeLessThanOrEqual(Math.min(dialColumnWidth, height));
    }),
    { seed: 1 }
  );
});
