import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/shared/BrandMark';

/** Matches the native splash screen, so that launch shows one continuous picture. */
export function SplashView(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <BrandMark />
    </View>
  );
}
