import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type ViewStyle } from 'react-native';

import { COLORS, getTint, TINTS, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ButtonAppearance {
  style: ViewStyle;
  labelColor: ColorName;
}

function buildFilledAppearance(color: ColorName): ButtonAppearance {
  const boxShadow = `0 4px 16px ${getTint(color, TINTS.glow)}`;
  return { style: { backgroundColor: COLORS[color], boxShadow }, labelColor: 'background' };
}

const OUTLINE_STYLE = {
  backgroundColor: COLORS.card,
  borderColor: COLORS.borderStrong,
  borderWidth: 1,
};

const APPEARANCES = {
  primary: buildFilledAppearance('accent'),
  danger: buildFilledAppearance('hijack'),
  secondary: { style: OUTLINE_STYLE, labelColor: 'textPrimary' },
  text: { style: {}, labelColor: 'textSecondary' },
  dangerText: { style: {}, labelColor: 'hijack' },
} satisfies Record<string, ButtonAppearance>;

const DISABLED_APPEARANCE: ButtonAppearance = {
  style: { backgroundColor: COLORS.border },
  labelColor: 'textTertiary',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactNode {
  const { style, labelColor } = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-full px-2 py-3 active:opacity-75 ${className}`}
      style={style}
    >
      {isBusy && <ActivityIndicator size="small" color={COLORS[labelColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} size={16} />}
      <AppText variant="button" color={labelColor} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
