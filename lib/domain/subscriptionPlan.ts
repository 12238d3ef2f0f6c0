const MONTHS_PER_YEAR = 12;

export type PlanPeriod = 'monthly' | 'yearly';

export interface SubscriptionPlan {
  id: string;
  period: PlanPeriod;
  /** The price of one period as the store formats it, such as "$39.99" or "39,99 €". */
  priceText: string;
  /** The same price in the storefront's currency. It is compared, never displayed. */
  price: number;
  /** 0 when the store offers this member no free trial. */
  trialDayCount: number;
}

/**
 * Returns how much less the yearly plan costs than twelve months of the monthly plan, as a whole
 * percentage rounded down. Returns null if either plan is missing or the saving is under 1%.
 */
export function computeYearlySavingPercent(
  plans: readonly Pick<SubscriptionPlan, 'period' | 'price'>[],
): number | null {
  const monthly = plans.find((plan) => plan.period === 'monthly');
  const yearly = plans.find((plan) => plan.period === 'yearly');
  if (!monthly || !yearly) return null;

  // Integer hundredths keep floating-point error from turning an exact 20% into 19%.
  const fullPrice = Math.round(monthly.price * 100) * MONTHS_PER_YEAR;
  const saving = fullPrice - Math.round(yearly.price * 100);
  const savingPercent = Math.floor((saving * 100) / fullPrice);
  return savingPercent >= 1 ? savingPercent : null;
}
