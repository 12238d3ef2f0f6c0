import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatRitualDuration,
  isCatalogueRitual,
  SLOT_ICONS,
} from '@/components/rituals/ritualDisplay';
import { useRitualLookup } from '@/components/rituals/useRitualLookup';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { PlayButton } from '@/components/walkthrough/PlayButton';
import type { CompletionTarget } from '@/lib/domain/completionTarget';
import type { RitualLog } from '@/lib/domain/ritualLog';
import type { SlotState } from '@/lib/domain/slotState';

const BADGE_APPEARANCES = {
  pending: { tone: 'textSecondary', icon: 'ellipse-outline' },
  done: { tone: 'success', icon: 'checkmark' },
  missed: { tone: 'hijack', icon: 'remove-circle-outline' },
} as const;

function SlotBadge({ state }: { state: SlotState }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`today.states.${state}`)} {...BADGE_APPEARANCES[state]} />;
}

interface DoneRitualCardProps {
  log: RitualLog;
  onEdit: (log: RitualLog) => void;
}

export function DoneRitualCard({ log, onEdit }: DoneRitualCardProps): ReactNode {
  const { t } = useTranslation();
  const { getRitualTitle } = useRitualLookup();
  const { slot, moodBefore, moodAfter } = log;
  return (
    <Card isFlush tone={slot}>
      <ListRow
        icon={SLOT_ICONS[slot]}
        tone={slot}
        title={getRitualTitle(log.ritualId)}
        subtitle={t('today.doneSummary', {
          slot: t(`rituals.groups.${slot}`),
          moodBefore,
          moodAfter,
        })}
        badge={<SlotBadge state="done" />}
        onPress={() => onEdit(log)}
      />
    </Card>
  );
}

interface OpenRitualCardProps {
  target: CompletionTarget;
  slotLabel: string;
  state: SlotState;
  /** Whether this card's Done is the screen's primary action. */
  isPrimary: boolean;
  onComplete: (target: CompletionTarget) => void;
}

/** A pending or missed slot. */
export function OpenRitualCard({
  target,
  slotLabel,
  state,
  isPrimary,
  onComplete,
}: OpenRitualCardProps): ReactNode {
  const { t } = useTranslation();
  const { findRitual, getRitualTitle } = useRitualLookup();
  const { ritualId, slot } = target;
  const ritual = findRitual(ritualId);
  const isGuided = isCatalogueRitual(ritual);
  const subtitle = isGuided
    ? t('common.pair', { first: slotLabel, second: formatRitualDuration(ritual, t) })
    : slotLabel;

  return (
    <Card isFlush tone={slot}>
      <ListRow
        icon={SLOT_ICONS[slot]}
        tone={slot}
        title={getRitualTitle(ritualId)}
        subtitle={subtitle}
        badge={<SlotBadge state={state} />}
        onPress={() => router.push(`/rituals/${ritualId}`)}
      />
      <View className="gap-3.5 px-4 pb-4">
        {isPrimary && (
          <AppText color="textSecondary">{isGuided ? ritual.summary : ritual?.steps[0]}</AppText>
        )}
        <ButtonRow>
          <Button
            variant={isPrimary ? 'primary' : 'secondary'}
            label={t('today.done')}
            accessibilityLabel={t('today.doneFor', { slot: slotLabel })}
            onPress={() => onComplete(target)}
          />
          {isGuided && <PlayButton ritualId={ritualId} label={t('today.guideMe')} />}
        </ButtonRow>
      </View>
    </Card>
  );
}
