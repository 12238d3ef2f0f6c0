import { computeYearlySavingPercent } from './subscriptionPlan';

function buildPlans(monthlyPrice, yearlyPrice) {
  return [
    { period: 'monthly', price: monthlyPrice },
    { period: 'yearly', price: yearlyPrice },
  ];
}

test('rounds the saving down', () => {
  expect(computeYearlySavingPercent(buildPlans(4.99, 29.99))).toBe(49);
});

test('keeps an exact percentage', () => {
  expect(computeYearlySavingPercent(buildPlans(0.7, 6.72))).toBe(20);
});

test('accepts a currency without a minor unit', () => {
  expect(computeYearlySavingPercent(buildPlans(1_000, 6_000))).toBe(50);
});

test.each([60, 70])('gives no saving for 5 a month against %d a year', (yearlyPrice) => {
  expect(computeYearlySavingPercent(buildPlans(5, yearlyPrice))).toBeNull();
});

test('gives no saving against a free monthly plan', () => {
  expect(computeYearlySavingPercent(buildPlans(0, 0))).toBeNull();
});

test('gives no saving when only one plan is offered', () => {
  expect(computeYearlySavingPercent([{ period: 'yearly', price: 39.99 }])).toBeNull();
});
