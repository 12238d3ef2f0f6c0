import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import type {
  AppleCredential,
  AppleService,
  AppleSignInButtonProps,
} from '@/lib/services/appleService';

interface CredentialRequest {
  resolve: (credential: AppleCredential | null) => void;
  reject: (error: Error) => void;
}

/** `TestLoginChooser` settles the request that `state` holds. */
export interface FakeApple extends AppleService {
  state: StoreApi<{ request: CredentialRequest | null }>;
}

function SignInButton({ onPress }: AppleSignInButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="h-[52px] flex-row items-center justify-center gap-2 rounded-full bg-textPrimary active:opacity-75"
    >
      <Icon name="logo-apple" color="background" />
      <AppText variant="button" color="background">
        Sign in with Apple
      </AppText>
    </Pressable>
  );
}

export function createFakeApple(): FakeApple {
  const state: FakeApple['state'] = createStore(() => ({ request: null }));
  return {
    state,
    SignInButton,
    requestCredential: () =>
      new Promise<AppleCredential | null>((resolve, reject) => {
        state.setState({ request: { resolve, reject } });
      }).finally(() => state.setState({ request: null })),
    // The Auth emulator has no revocation endpoint.
    revokeToken: async () => undefined,
  };
}
