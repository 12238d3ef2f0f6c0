import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { COLORS, getTint, TINTS, type ColorName } from '@/constants/theme';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Tints the border with a feature colour. */
  tone?: ColorName;
  /** Omits the padding, for a card made of rows. */
  isFlush?: boolean;
  isDense?: boolean;
}

export function Card({
  tone,
  isFlush = false,
  isDense = false,
  className = '',
  ...viewProps
}: CardProps): ReactNode {
  const spacingClassName = isDense ? 'gap-2 px-[18px] py-3.5' : 'gap-3 p-[18px]';
  return (
    <View
      className={`overflow-hidden rounded-card border bg-card ${isFlush ? '' : spacingClassName} ${className}`}
      style={{ borderColor: tone ? getTint(tone, TINTS.border) : COLORS.border }}
      {...viewProps}
    />
  );
}
