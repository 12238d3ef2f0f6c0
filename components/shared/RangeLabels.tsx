import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface RangeLabelsProps {
  startLabel: string;
  endLabel: string;
}

/** Names the two ends of the scale, bar or chart above it. */
export function RangeLabels({ startLabel, endLabel }: RangeLabelsProps): ReactNode {
  return (
    <View className="flex-row justify-between gap-2">
      <AppText variant="caption" color="textTertiary">
        {startLabel}
      </AppText>
      <AppText variant="caption" color="textTertiary">
        {endLabel}
      </AppText>
    </View>
  );
}
