import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PrivacyCover } from '@/components/appLock/PrivacyCover';
import { useServices } from '@/lib/services/services';
import { createSessionStore } from '@/lib/stores/sessionStore';
import { StoresProvider } from '@/lib/stores/StoresProvider';

import { JournalGate } from './JournalGate';
import { RootStack } from './RootStack';
import { SplashView } from './SplashView';

export function SessionGate(): ReactNode {
  const services = useServices();
  const [session] = useState(() => createSessionStore(services));
  const { isLoading, member } = useStore(session.state);
  const isSignedOut = !isLoading && !member;

  useEffect(() => session.start(), [session]);

  useEffect(() => {
    if (isSignedOut) services.reminderScheduler.cancelAll().catch(services.reportError);
  }, [isSignedOut, services]);

  if (isLoading) return <SplashView />;
  if (!member) return <RootStack stage="signedOut" />;
  return (
    <StoresProvider key={member.userId} member={member}>
      <PrivacyCover>
        <BottomSheetModalProvider>
          <JournalGate />
        </BottomSheetModalProvider>
      </PrivacyCover>
    </StoresProvider>
  );
}
