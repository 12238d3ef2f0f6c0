import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { ScreenBackground } from './Screen';
import { useSyncRefreshControl } from './useSyncRefreshControl';

interface TabScreenProps {
  tone: ColorName;
  /** Floats over the scrolling content. */
  overlay?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ tone, overlay, children }: TabScreenProps): ReactNode {
  const refreshControl = useSyncRefreshControl();
  return (
    <ScreenBackground tone={tone}>
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow gap-5 px-6 pb-6">
        {children}
      </ScrollView>
      {overlay}
    </ScreenBackground>
  );
}
