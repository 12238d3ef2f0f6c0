import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { COLORS, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconBox, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const CONTAINER_CLASS_NAME = 'grow items-center justify-center gap-4 px-2 py-8';

interface EmptyContentProps {
  icon: IconName;
  tone: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyContent({ icon, tone, title, message, action }: EmptyContentProps): ReactNode {
  return (
    <View className={CONTAINER_CLASS_NAME}>
      <IconBox name={icon} color={tone} />
      <View className="gap-2 self-stretch">
        <AppText variant="lead" className="text-center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="secondary" className="min-w-44" {...action} />}
    </View>
  );
}

export function LoadingContent({ message }: { message: string }): ReactNode {
  return (
    <View role="progressbar" accessible aria-label={message} className={CONTAINER_CLASS_NAME}>
      <ActivityIndicator color={COLORS.accent} aria-hidden />
      <AppText color="textSecondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}

interface ErrorContentProps {
  title: string;
  message: string;
  icon?: IconName;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorContent({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
  isRetrying,
}: ErrorContentProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  const action = { label: t('common.retry'), onPress: onRetry, isBusy: isRetrying };
  return <EmptyContent icon={icon} tone="hijack" title={title} message={message} action={action} />;
}
