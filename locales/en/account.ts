export const account = {
  signOut: 'Sign out',
  signOutFailed: 'Signing out didn’t finish. Try again.',
  unsynced: {
    title_one: '{{count}} entry hasn’t synced',
    title_other: '{{count}} entries haven’t synced',
    unknown: 'Some entries may not have synced',
    message:
      'Signing out clears your journal from this phone, and anything unsynced is lost. Reconnect or export first to keep it.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  export: {
    link: 'Export your journal',
    linkHint: 'Everything, as one JSON file',
    preparing: 'Preparing the file…',
    failed: 'The export didn’t finish. Your journal is unchanged, so try again.',
    incomplete: 'Your journal is still downloading. Export once it is all here.',
  },
  deletion: {
    link: 'Delete account',
    title: 'delete your account',
    description:
      'This removes every entry, plan and report, from all your devices and our server. It can’t be undone. Apple will ask you to confirm that it’s you.',
    billingTitle: 'Cancel any subscription',
    billingNotice: 'Billing continues until you cancel it with Apple.',
    field: 'Type {{word}} to confirm',
    confirm: 'Delete everything',
    running: 'Deleting…',
    failed: 'The deletion didn’t finish. It is safe to try again.',
  },
};
