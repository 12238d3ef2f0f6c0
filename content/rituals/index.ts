import type { Ritual } from '@/lib/domain/ritual';

import { ANY_TIME_RITUALS } from './anyTime';
import { EVENING_RITUALS } from './evening';
import { MORNING_RITUALS } from './morning';

/** The catalogue in display order: the source of the bundled copy and the `rituals` collection. */
export const RITUALS: Ritual[] = [...MORNING_RITUALS, ...EVENING_RITUALS, ...ANY_TIME_RITUALS];

export function findRitual(id: string): Ritual | undefined {
  return RITUALS.find((ritual) => ritual.id === id);
}
