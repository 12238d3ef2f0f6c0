import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import type {
  AppleCredential,
  AppleService,
  AppleSignInButtonProps,
} from '@/lib/services/appleService';

const BUTTON_HEIGHT = 52;
const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

function SignInButton({ onPress }: AppleSignInButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT, width: '100%' }}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(): Promise<AppleCredential | null> {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned a credential without identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, rawNonce };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

interface AppleSignInOptions {
  firebaseApiKey: string;
  /** Firebase needs it to exchange an authorization code that was issued to a native app. */
  bundleIdentifier: string;
}

export function createAppleSignIn({
  firebaseApiKey,
  bundleIdentifier,
}: AppleSignInOptions): AppleService {
  return {
    SignInButton,
    requestCredential,
    // The SDK's `revokeAccessToken` sends only access tokens, and Apple issues the app a code.
    async revokeToken(authorizationCode, firebaseIdToken) {
      const response = await fetch(`${REVOKE_TOKEN_URL}?key=${firebaseApiKey}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Ios-Bundle-Identifier': bundleIdentifier,
        },
        body: JSON.stringify({
          providerId: 'apple.com',
          tokenType: 'CODE',
          token: authorizationCode,
          idToken: firebaseIdToken,
        }),
      });
      if (!response.ok) throw new Error(`accounts:revokeToken returned status ${response.status}`);
    },
  };
}
