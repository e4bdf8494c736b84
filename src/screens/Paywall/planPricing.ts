import type { Plan } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

/** What a yearly `plan` saves against paying monthly, rounded down. 0 if it saves nothing. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  return Math.max(0, Math.floor(100 * (1 - plan.price / (monthlyPlan.price * MONTHS_PER_YEAR))));
}

export function formatMonthlyEquivalent({ price, currencyCode }: Plan): string {
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return format.format(price / MONTHS_PER_YEAR);
}
