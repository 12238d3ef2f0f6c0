import { set, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/** Validates a form with `schema`. `@hookform/resolvers/zod` would bundle react-hook-form twice. */
export function createFormResolver<Values extends FieldValues>(
  schema: z.ZodType<Values>,
): Resolver<Values> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors = {};
    for (const { path, code } of result.error.issues) set(errors, path.join('.'), { type: code });
    return { values: {}, errors };
  };
}
