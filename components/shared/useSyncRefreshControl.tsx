import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useStores } from '@/lib/stores/hooks';

import { useAction } from './useAction';

export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const refresh = useAction(useStores().sync.sync);
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={COLORS.textTertiary}
    />
  );
}
