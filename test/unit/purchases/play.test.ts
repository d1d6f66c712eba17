import { PRODUCT_IDS } from '../../../modules/store-billing/src/catalog';
import { createPlayBilling } from '../../../modules/store-billing/src/playBilling';

const PAID_PHASE = {
  formattedPrice: '¥450',
  priceMicros: 450_000_000,
  currencyCode: 'JPY',
  billingPeriod: 'P1M'
};
const BASE_OFFER = { offerToken: 'base', phases: [PAID_PHASE] };
const TRIAL_OFFER = {
  offerToken: 'trial',
  phases: [{ formattedPrice: 'Free', priceMicros: 0, billingPeriod: 'P1W' }, PAID_PHASE]
};

const buildPurchase = (product, fields = {}) => ({
  productIds: [PRODUCT_IDS[product]],
  purchaseToken: `${product}-token`,
  isPurchased: true,
  isAcknowledged: false,
  ...fields
});

let transport;
let billing;
beforeEach(() => {
  transport = {
    startConnection: jest.fn().mockResolvedValue({}),
    queryOffers: jest.fn().mockResolvedValue({ offers: [BASE_OFFER] }),
    queryPurchases: jest.fn().mockResolvedValue({ purchases: [] }),
    launchPurchase: jest.fn().mockResolvedValue({ purchases: [buildPurchase('yearly')] }),
    acknowledgePurchase: jest.fn().mockResolvedValue({})
  };
  billing = createPlayBilling(transport);
});

it.each([
  [[BASE_OFFER, TRIAL_OFFER], true],
  [[BASE_OFFER], false]
])(
  'shows the recurring price, and the trial label only with a trial offer (%#)',
  async (offers, isTrialEligible) => {
    transport.queryOffers.mockResolvedValue({ offers });
    expect((await billing.products())[0]).toEqual({
      product: 'yearly',
      displayPrice: '¥450',
      price: 450,
      currencyCode: 'JPY',
      isTrialEligible
    });
  }
);

it('acknowledges a completed purchase', async () => {
  expect(await billing.purchase('yearly')).toBe('purchased');
  expect(transport.acknowledgePurchase.mock.calls).toEqual([['yearly-token']]);
});

it('acknowledges a purchase that completed while the app was closed', async () => {
  transport.queryPurchases.mockResolvedValueOnce({ purchases: [buildPurchase('monthly')] });
  expect((await billing.entitlement()).product).toBe('monthly');
  expect(transport.acknowledgePurchase.mock.calls).toEqual([['monthly-token']]);
});

it('neither grants nor acknowledges a pending purchase', async () => {
  const reply = { purchases: [buildPurchase('lifetime', { isPurchased: false })] };
  transport.launchPurchase.mockResolvedValue(reply);
  transport.queryPurchases.mockResolvedValue(reply);
  expect([await billing.purchase('lifetime'), (await billing.entitlement()).product]).toEqual([
    'pending',
    null
  ]);
  expect(transport.acknowledgePurchase).not.toHaveBeenCalled();
});

it.each([
  ['yearly', 'monthly-token'],
  ['lifetime', null]
])('a monthly subscriber who buys %s passes the old token %s', async (product, oldToken) => {
  transport.queryPurchases.mockResolvedValue({ purchases: [buildPurchase('monthly')] });
  await billing.purchase(product);
  expect(transport.launchPurchase).toHaveBeenCalledWith(PRODUCT_IDS[product], 'base', oldToken);
});

it('reports a cancelled purchase', async () => {
  transport.launchPurchase.mockResolvedValue({ code: 'userCancelled' });
  expect(await billing.purchase('monthly')).toBe('cancelled');
});

it.each(['startConnection', 'queryPurchases'])(
  'rejects the entitlement check when %s fails',
  async (callName) => {
    transport[callName].mockResolvedValueOnce({ code: '2' });
    await expect(billing.entitlement()).rejects.toThrow('"2"');
  }
);
