import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { TextLink } from '@/components/shared/TextLink';
import { useIsOffline } from '@/lib/stores/deviceState';
import { useHistoryStatus, useStores } from '@/lib/stores/hooks';

interface StatusLineProps {
  icon: IconName;
  message: string;
  children: ReactNode;
}

function StatusLine({ icon, message, children }: StatusLineProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 border-b border-border px-6">
      <Icon name={icon} color="textTertiary" size={16} />
      <AppText role="status" variant="caption" color="textSecondary" className="flex-1 py-1">
        {message}
      </AppText>
      {children}
    </View>
  );
}

/** A line above the tabs, shown only while the journal on screen is incomplete or not backed up. */
export function SyncStatusBar(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { needsRetry, isSyncing, pendingCount, download } = useStore(sync.state);
  const historyStatus = useHistoryStatus();
  const isOffline = useIsOffline();

  const retryLink = (
    <TextLink label={isSyncing ? t('sync.retrying') : t('common.retry')} onPress={sync.sync} />
  );

  if (historyStatus === 'failed') {
    return (
      <StatusLine icon="alert-circle-outline" message={t('sync.historyUnreadable')}>
        {retryLink}
      </StatusLine>
    );
  }
  if (isOffline || needsRetry) {
    const cause = isOffline ? t('sync.offline') : t('sync.failed');
    const message = pendingCount > 0 ? t('sync.waiting', { cause, count: pendingCount }) : cause;
    return (
      <StatusLine icon="cloud-offline-outline" message={message}>
        {retryLink}
      </StatusLine>
    );
  }
  if (!download) return null;
  return (
    <StatusLine icon="cloud-download-outline" message={t('sync.downloading', download)}>
      <View className="w-16">
        <ProgressBar tone="accent" fraction={download.storedCount / download.totalCount} />
      </View>
    </StatusLine>
  );
}
