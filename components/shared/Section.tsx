import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  color?: ColorName;
}

export function SectionTitle({ title, color = 'textTertiary' }: SectionTitleProps): ReactNode {
  return (
    <AppText role="heading" variant="overline" color={color}>
      {title}
    </AppText>
  );
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
