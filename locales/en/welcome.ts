export const welcome = {
  name: 'halflight',
  pitch: 'You know what to do.\nMeet the part of you that doesn’t do it.',
  signingIn: 'Signing in…',
  signInFailed: 'Sign-in failed, try again.',
};
