import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useIsSubscribed } from '@/lib/stores/hooks';

interface PlayButtonProps {
  ritualId: string;
  label: string;
  className?: string;
}

export function PlayButton({ ritualId, label, className }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const isSubscribed = useIsSubscribed();
  return (
    <Button
      variant="secondary"
      icon={isSubscribed ? 'play' : 'lock-closed'}
      label={label}
      accessibilityLabel={isSubscribed ? label : t('paywall.lockedLabel', { label })}
      className={className}
      onPress={() => router.push(`/walkthrough/${ritualId}`)}
    />
  );
}
