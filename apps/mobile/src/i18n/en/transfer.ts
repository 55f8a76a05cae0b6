export const transfer = {
  export: {
    failed: 'Couldn’t share the GPX file. Check the free space on this device and try again.',
  },
} as const;
