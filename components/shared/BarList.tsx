import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  tone: ColorName;
}

/** Labelled horizontal bars on one scale that starts at zero. */
export function BarList({ bars }: { bars: Bar[] }): ReactNode {
  const maxValue = Math.max(...bars.map((bar) => bar.value), Number.EPSILON);
  return (
    <View className="gap-3">
      {bars.map(({ label, value, valueText, tone }) => (
        <View key={label} accessible className="gap-1.5">
          <View className="flex-row items-end justify-between gap-3">
            <AppText variant="caption" numberOfLines={2} className="flex-1">
              {label}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {valueText}
            </AppText>
          </View>
          <View
            className="h-1.5 min-w-1.5 rounded-full opacity-80"
            style={{ width: `${(value / maxValue) * 100}%`, backgroundColor: COLORS[tone] }}
          />
        </View>
      ))}
    </View>
  );
}
