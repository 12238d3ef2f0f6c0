import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';

import { Icon } from './Icon';

interface RadioMarkProps {
  isChecked: boolean;
  tone: ColorName;
}

export function RadioMark({ isChecked, tone }: RadioMarkProps): ReactNode {
  if (isChecked) return <Icon name="checkmark-circle" color={tone} size={24} />;
  return <Icon name="ellipse-outline" color="textTertiary" size={24} />;
}
