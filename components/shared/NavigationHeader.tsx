import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { closeScreen } from './navigation';

interface NavigationHeaderProps {
  icon?: 'chevron-back' | 'chevron-down' | 'close';
  onClose?: () => void;
  trailing?: ReactNode;
}

export function NavigationHeader({
  icon = 'chevron-back',
  onClose = closeScreen,
  trailing,
}: NavigationHeaderProps): ReactNode {
  const { t } = useTranslation();
  const label = icon === 'chevron-back' ? t('common.back') : t('common.close');
  return (
    <View className="flex-row items-center justify-between gap-4 px-6 pb-2.5 pt-3">
      <IconButton icon={icon} label={label} onPress={onClose} />
      <View className="shrink">{trailing}</View>
    </View>
  );
}

interface PageTitleProps {
  title: string;
  description?: string;
}

/** The title of a stack screen. */
export function PageTitle({ title, description }: PageTitleProps): ReactNode {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
    </View>
  );
}

export function TabTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="display" numberOfLines={3} className="pt-7">
      {title}
    </AppText>
  );
}
