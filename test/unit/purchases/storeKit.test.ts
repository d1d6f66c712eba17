import { PRODUCT_IDS } from '../../../modules/store-billing/src/catalog';
import { createStoreKitBilling } from '../../../modules/store-billing/src/storeKitBilling';

const buildTransaction = (product, fields = {}) => ({
  productId: PRODUCT_IDS[product],
  isVerified: true,
  isRevoked: false,
  ...fields
});

function createBilling(replies) {
  return createStoreKitBilling(
    Object.fromEntries(
      Object.entries({ getProducts: { products: [] }, ...replies }).map(([name, reply]) => [
        name,
        async () => reply
      ])
    )
  );
}

it.each([
  [true, 'P1W', true],
  [true, 'P7D', true],
  [false, 'P1W', false],
  [true, undefined, false],
  [true, 'P3D', false]
])(
  'with eligibility %s and trial %s, the label shows: %s',
  async (isEligibleForIntroOffer, freeTrialPeriod, isTrialEligible) => {
    const products = [
      {
        productId: PRODUCT_IDS.yearly,
        displayPrice: '19,99 €',
        price: 19.99,
        currencyCode: 'EUR',
        isEligibleForIntroOffer,
        freeTrialPeriod
      }
    ];
    expect(await createBilling({ getProducts: { products } }).products()).toEqual([
      {
        product: 'yearly',
        displayPrice: '19,99 €',
        price: 19.99,
        currencyCode: 'EUR',
        isTrialEligible
      }
    ]);
  }
);

it.each([{ code: 'networkError' }, { products: [] }])(
  'rejects the product reply %j',
  async (reply) => {
    await expect(createBilling({ getProducts: reply }).products()).rejects.toThrow();
  }
);

it.each([
  ['nothing', [], null],
  ['a subscription in grace', [buildTransaction('monthly', { expiresAt: 1 })], 'monthly'],
  ['an unverified purchase', [buildTransaction('lifetime', { isVerified: false })], null],
  ['a refunded purchase', [buildTransaction('lifetime', { isRevoked: true })], null],
  [
    'a subscription and lifetime',
    [buildTransaction('monthly'), buildTransaction('lifetime')],
    'lifetime'
  ]
])('resolves the ownership of %s', async (_, transactions, expected) => {
  expect(
    (await createBilling({ getCurrentEntitlements: { transactions } }).entitlement()).product
  ).toBe(expected);
});

it.each(['purchased', 'pending', 'cancelled'])(
  'reports the purchase outcome "%s"',
  async (outcome) => {
    expect(await createBilling({ purchaseProduct: { outcome } }).purchase('monthly')).toBe(outcome);
  }
);

it('does not report "owns nothing" while the store is unreachable', async () => {
  const billing = createBilling({
    getCurrentEntitlements: { transactions: [] },
    getProducts: { code: 'networkError' }
  });
  await expect(billing.entitlement()).rejects.toThrow('networkError');
});

it('rejects an unverified purchase', async () => {
  await expect(
    createBilling({ purchaseProduct: { code: 'unverified' } }).purchase('monthly')
  ).rejects.toThrow('unverified');
});

it('rejects a restore that cannot reach the store', async () => {
  const billing = createBilling({
    syncAccount: { code: 'networkError' },
    getCurrentEntitlements: { transactions: [] }
  });
  await expect(billing.restore()).rejects.toThrow('networkError');
});
