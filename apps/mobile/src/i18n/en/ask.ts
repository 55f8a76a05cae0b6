export const ask = {
  intro: {
    title: 'Ask about the light',
    text: 'The AI explains Fellglow’s own predictions for this place: what is likely, why, and when to be there.',
  },
  suggestion: {
    title: 'Try asking',
    tomorrow: 'Is tomorrow worth getting up for?',
    lens: 'Which lens?',
    cold: 'How cold will it be?',
    risk: '{{name}}: what is the risk?',
    absent: '{{name}}: why not?',
    blueHour: 'When is blue hour?',
  },
  composer: {
    label: 'Your question',
    placeholder: 'Ask about light or weather',
    send: 'Send',
    stop: 'Stop',
  },
  notice: {
    offline: 'You’re offline. Earlier answers are still here.',
    noForecast: 'No forecast here, so answers cover only sun and moon.',
  },
  thread: {
    earlier: 'Show earlier questions',
    pending: 'Reading the forecast…',
    source: '{{provider}}, from the forecast. An estimate.',
    unanswered: 'No answer arrived.',
    askOther: 'Ask {{provider}}',
    loadFailed: 'Couldn’t load the chat history.',
  },
  step: {
    leave: 'Leave',
    start: 'Begins',
    best: 'Best',
    end: 'Ends',
  },
  clear: {
    open: 'Clear chat',
    title: 'Clear the chat?',
    text: 'All questions and answers are deleted from this device, for every place.',
  },
  context: {
    title: 'What is sent',
    pastTitle: 'What was sent',
    subtitle: 'To {{provider}}, with fixed instructions',
    locale: 'Language and units',
    earlierTurns: 'Earlier messages',
    facts: 'Fellglow’s findings',
  },
  consent: {
    title: {
      builtin: 'Share with the built-in AI?',
      own: 'Share with {{provider}}?',
    },
    subtitle: 'Nothing is sent until you allow it',
    recipient: {
      title: 'Who gets it',
      builtin:
        'Fellglow’s server and the AI model behind it. The server doesn’t keep your questions.',
      own: '{{provider}}, directly, with your key and under its own terms.',
    },
    sent: {
      title: 'What leaves this device',
      text: 'What you ask, the last few messages, and the place’s forecast, sky times and summits, with a rounded position.',
    },
    kept: {
      title: 'What stays here',
      text: 'Your exact position, and the names and notes of your spots. You can withdraw consent in Settings.',
    },
    allow: 'Allow and send',
    decline: 'Not now',
    withdraw: 'Withdraw AI consent',
    given: 'Given for {{provider}}. The chat history stays.',
    off: 'AI sharing is off',
    offDetail: 'Fellglow asks before it sends anything.',
    withdrawn: 'Consent withdrawn. Nothing more is sent.',
  },
  provider: {
    section: 'AI',
    title: 'AI provider',
    help: 'Maps, weather and planning work without AI.',
    builtin: 'Built-in AI',
    state: {
      builtin: 'Needs no key',
      saved: 'Key saved',
      missing: 'With your own key',
    },
  },
  key: {
    label: '{{provider}} API key',
    hint: {
      device: 'Kept in this phone’s secure storage, and never in a backup.',
      browser: 'A browser keeps it only until you close or reload this page.',
    },
    submit: 'Check and save',
    replace: 'Replace key',
    remove: 'Remove key',
    accepted: 'Key accepted. Questions now go to {{provider}}.',
    error: {
      empty: 'Paste your key first.',
      malformed: 'That isn’t an API key. Copy it again from your provider.',
      rejected: 'Key rejected. It wasn’t saved, and the built-in AI is active.',
      unchecked: 'Couldn’t check the key, so it wasn’t saved. Check your connection and try again.',
    },
  },
  failure: {
    offline: 'You’re offline, so nothing was sent.',
    unreachable: 'Couldn’t reach the AI. Check your connection.',
    timeout: 'The AI took too long to answer.',
    limited: 'Too many questions for now. Wait a little.',
    refused: 'The AI service refused this request.',
    unavailable: 'The AI is unavailable right now.',
    unreadable: 'The AI sent no usable answer.',
    noConsent: 'Nothing was sent, because AI sharing is off.',
    cancelled: 'Stopped before an answer arrived.',
    unconfigured:
      'The built-in AI is unavailable on this server. You can add your own key in Settings.',
    budgetSpent:
      'The built-in AI has reached today’s limit. Ask tomorrow, or add your own key in Settings.',
    quotaExceeded: 'Your key has reached a limit. Check its quota and credit with your provider.',
    keyMissing: 'Your key is no longer on this device. Add it again in Settings.',
    keyRejected: 'Key rejected. The built-in AI is active again.',
  },
  find: {
    title: 'Find with AI',
    placeholder: 'Full moon just above the castle next spring',
    submit: 'Fill in the form',
    status: {
      pending: 'Reading your sentence…',
      filled: 'Form filled in. Check it before you search.',
      needsSubject: 'Choose your subject below, then check the form before you search.',
      unchanged: 'The form already matches that.',
      unusable:
        'That gave no usable settings, so the form is unchanged. Name the sun or moon, where it stands, and when.',
    },
  },
} as const;
