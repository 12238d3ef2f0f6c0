import { useWindowDimensions } from 'react-native';

import { COMPACT_WIDTH } from '@/constants/layout';

/** Returns whether a narrow phone or large text leaves no room for side-by-side content. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
