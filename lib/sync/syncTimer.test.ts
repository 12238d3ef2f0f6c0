import { createSyncTimer } from './syncTimer';

let callback;
let timer;

beforeEach(() => {
  jest.useFakeTimers();
  callback = jest.fn();
  timer = createSyncTimer(callback);
  timer.setEnabled(true);
});

afterEach(() => jest.useRealTimers());

test.each([
  [100, 500],
  [500, 100],
])('runs once at the earlier of %i ms and %i ms', (firstDelayMs, secondDelayMs) => {
  timer.schedule(firstDelayMs);
  timer.schedule(secondDelayMs);

  jest.advanceTimersByTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('disabling cancels the scheduled run and ignores later requests', () => {
  timer.schedule(100);

  timer.setEnabled(false);
  timer.schedule(100);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
