import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

/** A half sun over its own shadow. */
export function BrandMark({ size = 132 }: { size?: number }): ReactNode {
  const sunGradientId = useId();
  const shadowGradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 138 138" aria-hidden>
      <Defs>
        <LinearGradient id={sunGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={COLORS.morning} />
          <Stop offset="1" stopColor={COLORS.accent} />
        </LinearGradient>
        <LinearGradient id={shadowGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={COLORS.evening} stopOpacity={0.38} />
          <Stop offset="1" stopColor={COLORS.evening} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d="M3 66a66 66 0 0 1 132 0z" fill={`url(#${sunGradientId})`} />
      <Path d="M3 72a66 66 0 0 0 132 0z" fill={`url(#${shadowGradientId})`} />
    </Svg>
  );
}
