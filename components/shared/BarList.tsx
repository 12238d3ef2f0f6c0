import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COLORS, type ColorName } from '@/constants/theme';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { useIsCompact } from './useIsCompact';

/** An upper bound on the width of a caption character, which aligns the value column. */
const CHARACTER_WIDTH = 8.5;

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  tone: ColorName;
}

/** Labelled horizontal bars on one scale that starts at zero. */
export function BarList({ bars }: { bars: Bar[] }): ReactNode {
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const maxValue = Math.max(...bars.map((bar) => bar.value), Number.EPSILON);
  const valueWidth =
    Math.max(...bars.map((bar) => bar.valueText.length)) *
    CHARACTER_WIDTH *
    Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View className="gap-1.5">
      {bars.map(({ label, value, valueText, tone }) => (
        <View key={label} accessible className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="caption" numberOfLines={2} className={isCompact ? 'w-full' : 'w-[42%]'}>
            {label}
          </AppText>
          <View className="flex-1">
            <View
              className="h-1.5 min-w-1.5 rounded-full opacity-80"
              style={{ width: `${(value / maxValue) * 100}%`, backgroundColor: COLORS[tone] }}
            />
          </View>
          <AppText
            variant="caption"
            color="textSecondary"
            className="text-right"
            style={{ width: valueWidth }}
          >
            {valueText}
          </AppText>
        </View>
      ))}
    </View>
  );
}
