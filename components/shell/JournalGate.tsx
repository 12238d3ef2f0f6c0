import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SignOutButton } from '@/components/account/SignOutButton';
import { ErrorContent, LoadingContent } from '@/components/shared/ContentStates';
import { Screen } from '@/components/shared/Screen';
import { useStores, useSyncState } from '@/lib/stores/hooks';

import { RootStack } from './RootStack';
import { SplashView } from './SplashView';

function LaunchErrorScreen(props: ComponentProps<typeof ErrorContent>): ReactNode {
  return (
    <Screen tone="accent" footer={<SignOutButton />}>
      <ErrorContent {...props} />
    </Screen>
  );
}

/** Shown until the server says whether a member without a local profile is new. */
function AccountCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { hasFailed, isSyncing } = useStore(sync.state);
  if (hasFailed) {
    return (
      <LaunchErrorScreen
        icon="cloud-offline-outline"
        title={t('shell.unreachable.title')}
        message={t('shell.unreachable.message')}
        onRetry={sync.sync}
        isRetrying={isSyncing}
      />
    );
  }
  return (
    <Screen tone="accent">
      <LoadingContent message={t('shell.opening')} />
    </Screen>
  );
}

/** Shows a signed-in member's screens once the device has been read and the profile is known. */
export function JournalGate(): ReactNode {
  const { t } = useTranslation();
  const { loading, profile } = useStores();
  const recentStatus = useStore(loading.state, (state) => state.recentStatus);
  const hasProfile = useStore(profile.state, (state) => state.profile !== null);
  const isProfileChecked = useSyncState((state) => state.isProfileChecked);

  if (recentStatus === 'loading') return <SplashView />;
  if (recentStatus === 'failed') {
    return (
      <LaunchErrorScreen
        title={t('shell.unreadable.title')}
        message={t('shell.unreadable.message')}
        onRetry={loading.loadRecent}
      />
    );
  }
  if (!hasProfile && !isProfileChecked) return <AccountCheckScreen />;
  return <RootStack stage={hasProfile ? 'member' : 'onboarding'} />;
}
