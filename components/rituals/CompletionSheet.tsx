import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSafetyCard } from '@/components/safety/FormSafetyCard';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { DeleteButton } from '@/components/shared/DeleteButton';
import { createFormResolver } from '@/components/shared/formResolver';
import { FormTextField } from '@/components/shared/FormTextField';
import { RowContent } from '@/components/shared/ListRow';
import { MoodScale } from '@/components/shared/RatingScale';
import { Sheet } from '@/components/shared/Sheet';
import { useAction } from '@/components/shared/useAction';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { findBackdateTarget, type CompletionTarget } from '@/lib/domain/completionTarget';
import {
  getRitualLogId,
  MAX_NOTE_LENGTH,
  ritualLogFormSchema,
  type RitualLogFormValues,
} from '@/lib/domain/ritualLog';
import { useToday } from '@/lib/stores/clock';
import { useRecord, useSlotHistory, useStores } from '@/lib/stores/hooks';

import { SLOT_ICONS } from './ritualDisplay';
import { useRitualCompletion } from './useRitualCompletion';
import { useRitualLookup } from './useRitualLookup';

const MOOD_FIELDS = ['moodBefore', 'moodAfter'] as const;

interface CompletionSheetProps {
  target: CompletionTarget;
  onClose: () => void;
  onSaved?: () => void;
}

/** Logs a ritual, or edits the log that its slot and date already have. */
export function CompletionSheet({
  target: initialTarget,
  onClose,
  onSaved = onClose,
}: CompletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const { getRitualTitle } = useRitualLookup();
  const { ritualLogs } = useStores().journal;
  const completeRitual = useRitualCompletion();
  const backdateTarget = findBackdateTarget(useSlotHistory(), initialTarget, useToday());
  const [target, setTarget] = useState(initialTarget);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { slot } = target;
  const existingLog = useRecord('ritualLogs', getRitualLogId(target.localDate, slot));

  const { control, handleSubmit, formState } = useForm<RitualLogFormValues>({
    resolver: createFormResolver(ritualLogFormSchema),
    defaultValues: existingLog ?? { note: '' },
  });
  const submission = useAction(
    handleSubmit(async (values) => {
      await completeRitual(target, values);
      onSaved();
    }),
  );

  const slotName = t(`rituals.slotRitual.${slot}`);

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        {...t('common.discard', { returnObjects: true })}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      label={slotName}
      onClose={formState.dirtyFields.note ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <RowContent
        icon={SLOT_ICONS[slot]}
        tone={slot}
        title={getRitualTitle(target.ritualId)}
        subtitle={t('common.pair', {
          first: slotName,
          second: formatRelativeDate(target.localDate),
        })}
      />
      {backdateTarget && (
        <View
          role="radiogroup"
          aria-label={t('rituals.completion.date')}
          className="flex-row flex-wrap gap-2"
        >
          {[initialTarget, backdateTarget].map((option) => (
            <Chip
              key={option.localDate}
              role="radio"
              tone={slot}
              label={formatRelativeDate(option.localDate)}
              isSelected={option.localDate === target.localDate}
              onPress={() => setTarget(option)}
            />
          ))}
        </View>
      )}
      {MOOD_FIELDS.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <MoodScale
              label={t(`rituals.completion.${name}`)}
              tone={slot}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error && t('rituals.completion.moodRequired')}
            />
          )}
        />
      ))}
      <FormTextField
        control={control}
        name="note"
        lengthLimit={MAX_NOTE_LENGTH}
        label={t('rituals.completion.note')}
        isLabelHidden
        placeholder={t('rituals.completion.notePlaceholder')}
        tone={slot}
        InputComponent={BottomSheetTextInput}
      />
      <FormSafetyCard control={control} />
      <Button label={t('common.save')} isBusy={submission.isRunning} onPress={submission.run} />
      {existingLog && !submission.isRunning && (
        <DeleteButton onDelete={() => ritualLogs.remove(existingLog.id).then(onClose)} />
      )}
    </Sheet>
  );
}
