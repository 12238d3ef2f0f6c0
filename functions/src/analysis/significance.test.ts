import { estimatePValue, selectSignificant } from './significance';

test('estimates the upper tail of the sampled statistic', () => {
  expect(estimatePValue(0.98, (random) => random())).toBeCloseTo(0.02, 2);
});

test('never estimates a p-value of 0', () => {
  expect(estimatePValue(1, () => 0)).toBeGreaterThan(0);
});

test('rejects p-values that pass only without the correction', () => {
  const tests = [0.03, 0.04].map((pValue) => ({ pValue, weight: 1 }));
  expect(selectSignificant(tests)).toEqual([]);
});

test('passes the budget of a significant test on to the rest', () => {
  const tests = [0.02, 0.04].map((pValue) => ({ pValue, weight: 1 }));
  expect(selectSignificant(tests)).toEqual(tests);
});

test('gives a heavier test a higher threshold', () => {
  const heavyTest = { pValue: 0.04, weight: 9 };
  expect(selectSignificant([{ pValue: 0.5, weight: 1 }, heavyTest])).toEqual([heavyTest]);
});
