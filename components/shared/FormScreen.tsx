import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '@/constants/theme';

import { Button } from './Button';
import { DeleteButton, type DeletionTexts } from './DeleteButton';
import { DiscardGuard } from './DiscardGuard';
import { closeScreen } from './navigation';
import { NavigationHeader, PageTitle } from './NavigationHeader';
import { Screen } from './Screen';
import { useAction } from './useAction';

interface FormScreenProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  description?: string;
  tone: ColorName;
  headerTrailing?: ReactNode;
  saveLabel?: string;
  /** Receives valid values. If it rejects, the form stays open with its text. */
  onSave: (values: Values) => Promise<void>;
  onDelete?: () => Promise<void>;
  deletionTexts?: DeletionTexts;
  onClose?: () => void;
  /** Replaces `onClose` after a deletion. */
  onDeleted?: () => void;
  children: ReactNode;
}

/** A screen that edits one record, and closes after saving or deleting it. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  description,
  tone,
  headerTrailing,
  saveLabel,
  onSave,
  onDelete,
  deletionTexts,
  onClose = closeScreen,
  onDeleted = onClose,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const isFinished = outcome !== null;

  // Closing waits for the render that deactivates `DiscardGuard`.
  const closeForm = useEffectEvent(outcome === 'deleted' ? onDeleted : onClose);
  useEffect(() => {
    if (isFinished) closeForm();
  }, [isFinished]);

  const submission = useAction(
    form.handleSubmit(async (values) => {
      await onSave(values);
      setOutcome('saved');
    }),
  );

  async function deleteRecord(): Promise<void> {
    await onDelete?.();
    setOutcome('deleted');
  }

  return (
    <Screen
      tone={tone}
      header={<NavigationHeader icon="close" onClose={onClose} trailing={headerTrailing} />}
      footer={
        <Button
          label={saveLabel ?? t('common.save')}
          isBusy={submission.isRunning || isFinished}
          onPress={submission.run}
        />
      }
    >
      <PageTitle title={title} description={description} />
      {children}
      {onDelete && <DeleteButton onDelete={deleteRecord} texts={deletionTexts} />}
      <DiscardGuard isActive={isDirty && !isFinished} />
    </Screen>
  );
}
