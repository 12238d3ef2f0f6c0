import { z } from 'zod/v3';

export const SLOTS = ['morning', 'evening'] as const;
export const RATINGS = [1, 2, 3, 4, 5] as const;

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const slotSchema = z.enum(SLOTS);
export const ratingSchema = z.number().int().min(1).max(5);
export const localDateSchema = z.string().date();
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Epoch milliseconds, before the year 10000. */
export const timestampSchema = z.number().int().min(0).max(253_402_300_799_999);

export type Slot = z.infer<typeof slotSchema>;

/** Returns a schema for trimmed text. Like the security rules, `maxLength` counts UTF-16 units. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);
}
