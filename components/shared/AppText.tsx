import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, TEXT_VARIANTS, type ColorName, type TextVariant } from '@/constants/theme';

export const MAX_FONT_SCALE = 2;

/** Variants that are already large, or sit in fixed chrome, scale less than body text. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  statistic: 1.3,
  tab: 1.1,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: COLORS[color] }, style]}
      {...textProps}
    />
  );
}
