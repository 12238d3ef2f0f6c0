import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { useToast } from './Toast';
import { useAction } from './useAction';

export interface DeletionTexts extends Confirmation {
  buttonLabel: string;
  doneMessage: string;
}

interface DeleteButtonProps {
  onDelete: () => Promise<void>;
  /** Defaults to the texts for a journal entry. */
  texts?: DeletionTexts;
  isIconOnly?: boolean;
}

export function DeleteButton({
  onDelete,
  texts,
  isIconOnly = false,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { buttonLabel, doneMessage, ...confirmation } =
    texts ?? t('common.entryDeletion', { returnObjects: true });

  const deletion = useAction(async () => {
    setIsConfirming(false);
    await onDelete();
    showToast(doneMessage);
  }, t('common.deleteFailed'));

  const buttonProps = {
    icon: 'trash-outline',
    label: buttonLabel,
    onPress: () => setIsConfirming(true),
  } as const;

  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button variant="dangerText" {...buttonProps} />
      )}
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
