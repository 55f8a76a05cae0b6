import type { Clock } from '@/services/services';
import { useSwitches } from './switches';

export const clock: Clock = { nowMs: () => Date.now() + useSwitches.getState().clockOffsetMs };
