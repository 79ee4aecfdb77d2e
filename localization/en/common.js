export default {
  common: {
    appName: 'Daywheel',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    done: 'Done',
    locked: 'Needs full access',
    none: 'None',
    openSettings: 'Open Settings',
    retry: 'Try again',
    save: 'Save',
  },
  tabs: {
    Sun: 'Sun',
    Calendar: 'Calendar',
    Places: 'Places',
    Settings: 'Settings',
  },
  onboarding: {
    title: 'Your day, by the light',
    location: {
      title: 'Sun times for where you are',
      message: 'Your location sets sunrise, sunset and weather.',
    },
    privacy: {
      title: 'Never linked to you',
      message: 'No account. Forecasts use a rounded position.',
    },
    offline: {
      title: 'Works without a connection',
      message: 'Sun times and place search run on your phone.',
    },
    footnote: 'You can also pick any place by name.',
    noPosition: 'No position found',
    search: 'Search for a place',
  },
  failure: {
    storage: {
      title: 'Your data didn’t open',
      message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
    },
    unexpected: {
      title: 'Something went wrong',
      message: 'Your places and settings are safe. Try again to get back to the sun.',
    },
  },
}
