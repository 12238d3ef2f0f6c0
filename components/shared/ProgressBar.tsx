import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorName } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone: ColorName;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, tone }: ProgressBarProps): ReactNode {
  return (
    <View className="pointer-events-none h-1 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full"
        style={{ width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: COLORS[tone] }}
      />
    </View>
  );
}
