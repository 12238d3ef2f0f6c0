import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { COLORS, getTint, TINTS, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` chips expose `isSelected` as their checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  tone?: ColorName;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  tone = 'accent',
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const style = isSelected
    ? { borderColor: COLORS[tone], backgroundColor: getTint(tone, TINTS.selectedFill) }
    : { borderColor: COLORS.border, backgroundColor: COLORS.surface };
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-h-11 min-w-11 max-w-64 flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-2 active:opacity-75"
      style={style}
    >
      {icon && <Icon name={icon} color="textSecondary" size={16} />}
      <AppText
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-6 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-6"
    >
      {children}
    </ScrollView>
  );
}
