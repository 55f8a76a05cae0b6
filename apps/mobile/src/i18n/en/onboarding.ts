export const onboarding = {
  step: 'Step {{number}} of {{total}}',
  continue: 'Continue',
  language: {
    title: 'Worth getting up for?',
    text: 'Fellglow tells you what the sky may do, where, and at what minute. First, your language.',
  },
  location: {
    title: 'Start with your skyline',
    text: 'Your location shows the ridges around you and the minute the sun clears them.',
    privacy: 'Forecasts use a rounded position. Your spots stay on this device.',
    skip: 'I’ll pick a place on the map',
  },
  trial: {
    title: '{{days}} days, everything open',
    text: 'No account, and nothing is charged. Afterwards, one yearly plan keeps it all.',
    start: 'Start my free trial',
    welcomeBack: 'Welcome back',
  },
  restoreBackup: 'I have a backup',
} as const;
