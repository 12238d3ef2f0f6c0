import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, getTint, TINTS, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** A decorative glyph. The control that contains it provides the accessible name. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}

export function IconBox({ name, color }: Omit<IconProps, 'size'>): ReactNode {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-icon"
      style={{ backgroundColor: getTint(color, TINTS.fill) }}
    >
      <Icon name={name} color={color} />
    </View>
  );
}
