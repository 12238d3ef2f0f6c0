import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

test('text is trimmed before its length is checked', () => {
  expect(createRequiredTextSchema(3).parse('  abc\n')).toBe('abc');
});

test('whitespace alone does not satisfy required text', () => {
  expect(createRequiredTextSchema(3).safeParse(' \n').success).toBe(false);
});

test('blank optional text becomes null', () => {
  expect(createOptionalTextSchema(3).parse(' ')).toBeNull();
});

test('a limit counts UTF-16 units', () => {
  expect(createRequiredTextSchema(3).safeParse('🌗🌗').success).toBe(false);
});
