export const spots = {
  type: {
    viewpoint: 'Viewpoint',
    waterfall: 'Waterfall',
    castle: 'Castle',
    bridge: 'Bridge',
    other: 'Other',
  },
} as const;
