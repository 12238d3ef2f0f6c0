import type { TFunction } from 'i18next';

import type { IconName } from '@/components/shared/Icon';
import type { ColorName } from '@/constants/theme';
import { RITUAL_ICONS } from '@/content/rituals/icons';
import type { CustomRitual } from '@/lib/domain/customRitual';
import type { Slot } from '@/lib/domain/fields';
import type { Ritual, RitualGroup } from '@/lib/domain/ritual';

export type AnyRitual = Ritual | CustomRitual;

export const SLOT_ICONS: Record<Slot, IconName> = {
  morning: 'sunny-outline',
  evening: 'moon-outline',
};

export const GROUP_TONES: Record<RitualGroup, ColorName> = {
  morning: 'morning',
  evening: 'evening',
  any: 'insight',
};

export function isCatalogueRitual(ritual: AnyRitual | undefined): ritual is Ritual {
  return ritual !== undefined && 'durationSec' in ritual;
}

export function getRitualIcon(ritual: AnyRitual): IconName {
  return isCatalogueRitual(ritual) ? RITUAL_ICONS[ritual.id] : 'pencil-outline';
}

export function formatRitualDuration(ritual: Ritual, t: TFunction): string {
  return t('rituals.minutes', { count: Math.round(ritual.durationSec / 60) });
}

/** Returns the line under a ritual's title in a list. */
export function describeRitual(ritual: AnyRitual, t: TFunction): string {
  if (!isCatalogueRitual(ritual)) return t('rituals.customTagline', { count: ritual.steps.length });
  return t('common.pair', { first: ritual.tagline, second: formatRitualDuration(ritual, t) });
}
