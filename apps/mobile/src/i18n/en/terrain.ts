export const terrain = {
  time: {
    label: 'Time of day',
    earlier: '{{step}} earlier',
    later: '{{step}} later',
  },
  date: {
    label: 'Date',
    previous: 'Previous day',
    next: 'Next day',
  },
} as const;
