export const alignment = {
  plan: {
    deleted: '“{{name}}” deleted',
  },
} as const;
