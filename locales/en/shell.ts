export const shell = {
  tabs: {
    today: 'today',
    log: 'log',
    library: 'library',
    dashboard: 'dashboard',
    profile: 'profile',
  },
  opening: 'Opening your journal…',
  unreachable: {
    title: 'We can’t reach your journal.',
    message:
      'This phone needs a connection once, to look up your account. Anything you logged before is safe.',
  },
  unreadable: {
    title: 'Your journal didn’t open.',
    message:
      'Part of it couldn’t be read from this phone. Nothing has been overwritten. Try again, or sign out and back in to download it.',
  },
  crash: {
    title: 'Halflight hit an error.',
    message: 'Your saved entries are safe. Retry to open the app again.',
  },
  notFound: {
    title: 'There’s nothing here.',
    message: 'The link is out of date, or what it pointed to was deleted.',
    action: 'Go back',
  },
  missingSettings: {
    title: 'This build is missing a setting.',
    message: 'Set {{keys}} in .env, then build the app again.',
  },
};
