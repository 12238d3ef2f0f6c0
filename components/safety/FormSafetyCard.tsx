import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';

import { SafetyCard } from './SafetyCard';

/** Returns every string inside `value`, at any depth. */
function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listStrings)
    : [];
}

/** Checks every text of a form as the member types. */
export function FormSafetyCard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  return <SafetyCard text={listStrings(useWatch({ control })).join('. ')} />;
}
