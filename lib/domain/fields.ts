import { z } from 'zod';

export const SLOTS = ['morning', 'evening'] as const;
export const RATINGS = [1, 2, 3, 4, 5] as const;

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const slotSchema = z.enum(SLOTS);
export const ratingSchema = z.int().min(1).max(5);
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });

/** Epoch milliseconds, before the year 10000. */
export const timestampSchema = z.int().min(0).max(253_402_300_799_999);

export type Slot = z.infer<typeof slotSchema>;

/**
 * Returns a schema for trimmed text whose `length` is at most `maximum`. The security rules count
 * UTF-16 units like `length`, whereas zod's own `max` counts code points.
 */
export function createTextSchema(maximum: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      if (text.length > maximum) context.addIssue({ code: 'too_big', origin: 'string', maximum });
    });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);
}
