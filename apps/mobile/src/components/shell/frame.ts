import type { ComponentType, ReactNode } from 'react';

export type AppFrame = ComponentType<{ children: ReactNode }>;
