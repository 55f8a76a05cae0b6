export const detail = {
  share: {
    title: 'Share card',
    action: 'Share',
    privacy: 'It names the place and carries no coordinates.',
    image: 'Card for {{name}}',
    estimate: 'An estimate: local conditions may differ',
    failed: 'Couldn’t share the card. Try again.',
  },
} as const;
