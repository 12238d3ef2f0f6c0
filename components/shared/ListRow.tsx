import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, IconBox, type IconName } from './Icon';
import { useIsCompact } from './useIsCompact';

interface RowContentProps {
  icon: IconName;
  tone: ColorName;
  title: string;
  subtitle?: string;
  /** Ends the row, or moves under the text where the row is too narrow. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** Truncates the title and the subtitle; they wrap by default. */
  maxLineCount?: number;
}

export function RowContent({
  icon,
  tone,
  title,
  subtitle,
  badge,
  trailing,
  maxLineCount,
}: RowContentProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View className="flex-row items-center gap-3">
      <IconBox name={icon} color={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
        {badge && isCompact && <View className="mt-1 items-start">{badge}</View>}
      </View>
      {badge && !isCompact ? badge : trailing}
    </View>
  );
}

interface ListRowProps extends RowContentProps, Pick<AccessibilityProps, 'role'> {
  onPress: () => void;
  isChecked?: boolean;
}

/** A tappable row inside a flush `Card`. It ends in a chevron unless `trailing` is given. */
export function ListRow({
  onPress,
  role = 'button',
  isChecked,
  trailing = <Icon name="chevron-forward" color="textTertiary" size={18} />,
  ...contentProps
}: ListRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="px-4 py-3.5 active:opacity-75"
    >
      <RowContent {...contentProps} trailing={trailing} />
    </Pressable>
  );
}

export function RowDivider(): ReactNode {
  return <View className="ml-[72px] h-px bg-border" />;
}
