export const settings = {
  title: 'Settings',
  subscription: {
    viewPlan: 'See the yearly plan',
    manageHelp: 'Change or cancel it in your app store’s account settings.',
  },
  display: {
    title: 'Display',
    language: 'Language',
    units: 'Units',
    theme: 'Theme',
    help: 'Red night keeps your eyes used to the dark.',
  },
  units: {
    metric: 'Metric',
    imperial: 'Imperial',
  },
  theme: {
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
    red: 'Red night',
  },
  tables: {
    spots: 'Spots',
    plans: 'Plans',
    judgements: 'Judged predictions',
    alerts: 'Alerts',
    chatMessages: 'Chat messages',
  },
  backup: {
    title: 'Backup',
    help: 'There is no account, so keep the file somewhere safe. It holds your exact spots and isn’t encrypted.',
    create: 'Save a backup',
    createDetail: 'All your data and settings in one file',
    creating: 'Preparing the file…',
    failed: 'Couldn’t make the backup. Check the free space on this device and try again.',
    tooLarge:
      'A backup holds up to {{megabytes}} MB. Clear the chat history or delete some spots, then try again.',
  },
  restore: {
    open: 'Restore a backup',
    openDetail: 'Replaces the data on this device',
    reading: 'Checking the file…',
    title: 'Restore this backup?',
    text: 'It was saved on {{date}} at {{time}}, and replaces the data and settings on this device.',
    onDevice: 'Now',
    inBackup: 'Backup',
    confirm: 'Restore',
    done: 'Your backup is restored.',
    chooseAnother: 'Choose another file',
    unchanged: 'Nothing on this device was changed.',
    failure: {
      unreadable: {
        title: 'The file can’t be read',
        text: 'If it is in cloud storage, download it to this device first.',
      },
      tooLarge: {
        title: 'The file is too large',
        text: 'A Fellglow backup is never over {{megabytes}} MB.',
      },
      notBackup: {
        title: 'This isn’t a Fellglow backup',
        text: 'Look for a file whose name starts with “fellglow-backup”. To add spots from another app, import them in Settings.',
      },
      truncated: {
        title: 'The backup is cut off',
        text: 'The end of the file is missing. Copy or download it again.',
      },
      corrupt: {
        title: 'The backup is damaged',
        text: 'Its contents aren’t as Fellglow saved them. Try another copy.',
      },
      newerVersion: {
        title: 'The backup needs a newer Fellglow',
        text: 'It was saved by a later version. Update the app, then restore it.',
      },
    },
  },
  cache: {
    title: 'Storage',
    clear: 'Clear forecast cache',
    stored_one: '{{count}} forecast kept for offline use',
    stored_other: '{{count}} forecasts kept for offline use',
    empty: 'No forecasts are stored',
    cleared: 'The forecast cache is cleared.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
  },
  deletion: {
    open: 'Delete everything',
    title: 'Delete everything?',
    text: 'This removes all your data, settings and offline terrain, and can’t be undone. Your trial or subscription carries on.',
    backupFirst: 'Save a backup first',
    confirm: 'Delete for good',
    done: 'Everything is deleted.',
    failed: 'Couldn’t delete everything. Try again.',
    affected: 'On this device',
  },
  privacy: {
    title: 'What leaves this device',
    headline: 'Your spots stay yours',
    summary: 'No account, no ads, no analytics.',
    groups: {
      device: 'Stays on this device',
      server: 'Sent to Fellglow’s server',
      onRequest: 'Sent only when you ask',
    },
    help: {
      device: 'Your phone’s own system backup may include the app’s data.',
      server:
        'Like any server it sees your IP address, but Fellglow doesn’t log it. It asks the weather and map sources for you, and caches their answers by area, not by person.',
    },
    items: {
      work: {
        title: 'Spots, plans and history',
        text: 'With your notes, alerts and chat history.',
      },
      position: {
        title: 'Your exact position',
        text: 'Read only while the app is open. Sun, moon, alignments and place search are worked out here.',
      },
      camera: {
        title: 'The camera picture',
        text: 'The AR view shows it and never records it.',
      },
      forecast: {
        title: 'A rounded position',
        text: 'For forecasts and alerts, to the nearest 0.01°: about {{distance}}.',
      },
      tiles: {
        title: 'Map squares',
        text: 'Which squares of terrain, buildings and photo points to load, for the areas that you view or save.',
      },
      ai: {
        title: 'Questions to the AI',
        text: 'With your consent, your question, the last few messages and the place’s forecast, sky times and summits go to the provider that you chose, with a rounded position and height. The names and notes of your spots don’t. Your own key goes only to its provider.',
      },
      files: {
        title: 'Cards, exports and backups',
        text: 'They go where you send them. A card names the place without coordinates. Exports and backups hold exact positions.',
      },
      purchase: {
        title: 'Your purchase',
        text: 'Your app store handles it. Fellglow never sees your payment details.',
      },
    },
  },
  credits: {
    title: 'Credits and licences',
    forecast: 'Weather and terrain',
    forecastHelp:
      'The sources of your latest forecast. Fellglow merges their data and derives its own predictions.',
    noForecast: 'No forecast yet',
    noForecastDetail: 'Each forecast names its sources. They appear here once one has loaded.',
    map: 'Map and places',
    software: 'Software and type',
    uses: {
      weather: 'Weather models',
      sunPaths: 'Twilight paths',
      valley: 'Terrain',
      recentWeather: 'Recent weather',
      aerosols: 'Aerosols',
      sea: 'Sea state',
      metar: 'Airport observations',
      kp: 'Geomagnetic activity',
      skyBrightness: 'Light pollution',
    },
  },
  licences: {
    title: 'Open-source licences',
    detail: 'The libraries and typefaces in this app',
    failedTitle: 'The licences didn’t load',
    failedText: 'Check your connection and try again.',
  },
} as const;
