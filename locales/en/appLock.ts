export const appLock = {
  setting: 'App lock',
  settingHint: 'Face ID or passcode',
  locked: 'your journal is locked',
  unlock: 'Unlock',
  prompt: 'Unlock your journal',
  confirmPrompt: 'Confirm to change the app lock',
  unavailable: 'Set a passcode for this phone first, in Settings.',
  failed: 'Unlocking didn’t work. Your journal is safe, so try again.',
};
