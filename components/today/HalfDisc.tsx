import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { COMPLETION_SPRING } from '@/constants/motion';
import { COLORS } from '@/constants/theme';
import type { Slot } from '@/lib/domain/fields';

const RADIUS = 13;

const SHAPES = {
  morning: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  evening: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
};

/** An unfilled half waits beyond the horizon, the line between the two halves. */
const HIDDEN_OFFSETS = { morning: RADIUS + 1, evening: -RADIUS - 1 };

interface HalfDiscProps {
  slot: Slot;
  isDone: boolean;
}

export function HalfDisc({ slot, isDone }: HalfDiscProps): ReactNode {
  const offset = isDone ? 0 : HIDDEN_OFFSETS[slot];
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(offset, COMPLETION_SPRING) }],
  }));

  return (
    <View className="overflow-hidden" style={{ width: RADIUS * 2, height: RADIUS }}>
      <View className="flex-1 border border-textTertiary/40" style={SHAPES[slot]} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          SHAPES[slot],
          { backgroundColor: COLORS[slot] },
          fillStyle,
        ]}
      />
    </View>
  );
}
