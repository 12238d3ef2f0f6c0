import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  /** The nonce whose SHA-256 digest is inside `identityToken`. */
  rawNonce: string;
  authorizationCode: string;
}

export interface AppleSignInButtonProps {
  onPress: () => void;
}

export interface AppleService {
  SignInButton: ComponentType<AppleSignInButtonProps>;
  /** Shows Apple's sign-in sheet. Resolves to null if the member cancels. */
  requestCredential(): Promise<AppleCredential | null>;
  revokeToken(authorizationCode: string, firebaseIdToken: string): Promise<void>;
}
