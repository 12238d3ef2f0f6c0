import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmSheetProps extends Confirmation {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that loses something. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet label={title} onClose={onCancel}>
      <View className="gap-2">
        <AppText role="heading" variant="lead">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <View className="gap-2.5">
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </View>
    </Sheet>
  );
}
