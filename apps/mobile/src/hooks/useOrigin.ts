import type { LatLon } from '@fellglow/core/geo/place';
import { useStore } from 'zustand';
import { getOrigin } from '@/alerts/origin';
import { useRuntime } from '@/runtime/context';

export function useOrigin(): LatLon | null {
  return useStore(useRuntime().settings, getOrigin);
}
