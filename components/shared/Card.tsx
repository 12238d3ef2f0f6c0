import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { COLORS, getTint, TINTS, type ColorName } from '@/constants/theme';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Tints the border with a feature colour. */
  tone?: ColorName;
  /** Omits the padding, for a card made of rows. */
  isFlush?: boolean;
}

export function Card({
  tone,
  isFlush = false,
  className = '',
  ...viewProps
}: CardProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card border bg-card ${isFlush ? '' : 'gap-3 p-[18px]'} ${className}`}
      style={{ borderColor: tone ? getTint(tone, TINTS.border) : COLORS.border }}
      {...viewProps}
    />
  );
}
