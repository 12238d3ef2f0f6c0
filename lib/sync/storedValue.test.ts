import { z } from 'zod/v3';

import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { createStoredValue } from './storedValue';

let storage;
let counter;

beforeEach(() => {
  storage = createMemoryStorage();
  counter = createStoredValue(storage, 'counter', { schema: z.number(), initialValue: 0 });
});

const incrementCounter = () => counter.update((count) => count + 1);

test('stores the value with its formatVersion', async () => {
  await incrementCounter();

  expect(JSON.parse(storage.values.get('counter'))).toEqual({ formatVersion: 1, value: 1 });
});

test('applies concurrent updates one at a time', async () => {
  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

  expect(await counter.read()).toBe(3);
});

test('writes nothing for an unchanged value', async () => {
  await counter.update((count) => count);

  expect(storage.values.size).toBe(0);
});

test('keeps the previous value after a failed write', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(incrementCounter()).rejects.toThrow('disk full');

  expect(await counter.read()).toBe(0);
});

test('reads the key again after a failed read', async () => {
  storage.values.set('counter', '{"formatVersion":1,"value":5}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await expect(incrementCounter()).rejects.toThrow('I/O error');

  await incrementCounter();

  expect(await counter.read()).toBe(6);
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a newer formatVersion', '{"formatVersion":2,"value":5}'],
  ['a value that fails its schema', '{"formatVersion":1,"value":"five"}'],
])('never overwrites %s', async (_, text) => {
  storage.values.set('counter', text);

  await expect(incrementCounter()).rejects.toThrow();

  expect(storage.values.get('counter')).toBe(text);
});

test('does not quote invalid JSON in its error', async () => {
  storage.values.set('counter', 'private words');

  await expect(counter.read()).rejects.toThrow(new Error('Invalid JSON in counter'));
});
