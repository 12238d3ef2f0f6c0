import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint, TINTS, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusBadgeProps {
  label: string;
  tone: ColorName;
  icon?: IconName;
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps): ReactNode {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-row px-2.5 py-1.5"
      style={{ backgroundColor: getTint(tone, TINTS.fill) }}
    >
      {icon && <Icon name={icon} color={tone} size={13} />}
      <AppText variant="badge" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
