import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { getLungFillAt, type BreathPhase } from '@/lib/domain/walkthrough';

import { AppText } from './AppText';

const MIN_DIAMETER = 170;
const MAX_DIAMETER = 290;
/** The height that the rest of a screen needs; the circle shrinks to leave it. */
const RESERVED_HEIGHT = 440;
const EMPTY_SCALE = 0.78;
const RESTING_FILL = 0.6;
/** The circle animates towards the fill of this much later, which smooths between position reports. */
const LOOKAHEAD_SEC = 1;

interface BreathCircleProps {
  /** Null while breathing is not paced. */
  breath: BreathPhase | null;
  positionSec: number;
  isRunning: boolean;
  maxDiameter?: number;
}

/** Rings that swell with the breath. With Reduce Motion they stay still and only the word changes. */
export function BreathCircle({
  breath,
  positionSec,
  isRunning,
  maxDiameter = MAX_DIAMETER,
}: BreathCircleProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const diameter = clamp(height - RESERVED_HEIGHT, MIN_DIAMETER, maxDiameter);

  const targetSec = isRunning ? Math.floor(positionSec) + LOOKAHEAD_SEC : positionSec;
  const fill = breath ? getLungFillAt(breath, targetSec) : RESTING_FILL;
  const scale = isMotionReduced ? 1 : EMPTY_SCALE + (1 - EMPTY_SCALE) * fill;
  const ringStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(scale, { duration: LOOKAHEAD_SEC * 1_000, easing: Easing.linear }) },
    ],
  }));

  return (
    <View
      className="items-center justify-center self-center"
      style={{ width: diameter, height: diameter }}
    >
      <Animated.View testID="breath-rings" style={[StyleSheet.absoluteFill, ringStyle]}>
        <View className="absolute inset-0 rounded-full border border-insight/10" />
        <View className="absolute inset-[9%] rounded-full border border-insight/25 bg-insight/5" />
        <View className="absolute inset-[18%] rounded-full border border-insight/50 bg-insight/15" />
      </Animated.View>
      {breath && (
        <AppText variant={diameter === MAX_DIAMETER ? 'lead' : 'body'}>
          {t(`walkthrough.breath.${breath.kind}`)}
        </AppText>
      )}
    </View>
  );
}
