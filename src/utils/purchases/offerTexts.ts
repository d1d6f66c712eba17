import type { ILocalizer } from '@/i18n/localizer';
import { MONTHS_PER_YEAR } from '@/lib/constants/time';
import type { IProductOffer } from '@/lib/types/Billing';

/** Returns the billed amount with its period, such as `$19.99 a year`. */
export function describePrice(
  { product, displayPrice }: IProductOffer,
  { getText }: ILocalizer
): string {
  return getText(`paywall.price.${product}`, { price: displayPrice });
}

// The saving is rounded down, so it is never overstated.
function describeYearlyValue(
  yearly: IProductOffer,
  monthly: IProductOffer | undefined,
  { getText, formatLocale }: ILocalizer
): string[] {
  const monthlyCost = yearly.price / MONTHS_PER_YEAR;
  const price = new Intl.NumberFormat(formatLocale, {
    style: 'currency',
    currencyDisplay: 'narrowSymbol',
    currency: yearly.currencyCode
  }).format(monthlyCost);
  const percent = monthly ? Math.floor((1 - monthlyCost / monthly.price) * 100) : 0;
  return [
    getText('paywall.price.monthly', { price }),
    ...(percent > 0 ? [getText('paywall.saving', { percent })] : [])
  ];
}

/** Returns the line under an offer's name, such as `7 days free · $1.67 a month · saves 44%`. */
export function describeOffer(
  offer: IProductOffer,
  allOffers: IProductOffer[],
  localizer: ILocalizer
): string {
  const monthlyOffer = allOffers.find(({ product }) => product === 'monthly');
  return [
    ...(offer.isTrialEligible ? [localizer.getText('paywall.trialLabel')] : []),
    ...(offer.product === 'yearly' ? describeYearlyValue(offer, monthlyOffer, localizer) : [])
  ].join(' · ');
}

/** Returns what the button does, and the terms below it. */
export function describePurchase(
  offer: IProductOffer,
  localizer: ILocalizer
): { action: string; terms: string } {
  const subscriptionKind = offer.isTrialEligible ? 'trial' : 'subscription';
  const kind = offer.product === 'lifetime' ? 'lifetime' : subscriptionKind;
  const parameters = {
    price: kind === 'lifetime' ? offer.displayPrice : describePrice(offer, localizer)
  };
  return {
    action: localizer.getText(`paywall.action.${kind}`, parameters),
    terms: localizer.getText(`paywall.terms.${kind}`, parameters)
  };
}
