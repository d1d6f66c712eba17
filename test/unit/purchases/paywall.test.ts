import { localizerAtom } from '@/atoms/locale';
import { createDayReader } from '@/services/days';
import { recheckEntitlement } from '@/services/purchases/purchaseService';
import { describeOffer, describePurchase } from '@/utils/purchases/offerTexts';
import { listRecentDayKeys } from '@/utils/purchases/recentDays';

import { addItem, createTestDevice, TODAY } from '../../support/testDevice';

const localizer = createTestDevice().store.get(localizerAtom);
const buildOffer = (product, price, isTrialEligible = false) => ({
  product,
  price,
  displayPrice: `¥${price}`,
  currencyCode: 'JPY',
  isTrialEligible
});

it.each([
  [3000, '¥250 a month · saves 44%'],
  [5400, '¥450 a month']
])('computes the monthly cost and the saving of a yearly price of %i', (price, expected) => {
  const offers = [buildOffer('yearly', price), buildOffer('monthly', 450)];
  expect(describeOffer(offers[0], offers, localizer)).toBe(expected);
});

it.each([
  ['Start 7 free days', buildOffer('yearly', 3000, true)],
  ['Subscribe for ¥450 a month', buildOffer('monthly', 450)],
  ['Buy for ¥7500', buildOffer('lifetime', 7500)]
])('labels the button "%s"', (expected, offer) => {
  expect(describePurchase(offer, localizer).action).toBe(expected);
});

it('shows the last days that have plans before any empty day', () => {
  const device = createTestDevice();
  for (const dayKey of ['2026-12-28', '2026-12-30'])
    addItem(device, 'Run', '07:00', '08:00', { dayKey });
  expect(listRecentDayKeys(TODAY, createDayReader(device))).toEqual([
    '2026-12-28',
    '2026-12-30',
    TODAY
  ]);
});

it('prefers a day that was planned to one that holds only the night', () => {
  const device = createTestDevice();
  addItem(device, 'Run', '07:00', '08:00', { dayKey: '2027-01-04' });
  for (const dayKey of ['2027-01-05', '2027-01-06'])
    addItem(device, 'Sleep', '23:00', '07:00', { dayKey });
  expect(listRecentDayKeys(TODAY, createDayReader(device))).toContain('2027-01-04');
});

it('reports no failed save when only the entitlement check cannot be stored', async () => {
  const device = createTestDevice();
  device.platform.keyValueStore.shouldFailWrites = true;
  await recheckEntitlement(device);
  expect(device.database.hasFailedWrites()).toBe(false);
});
