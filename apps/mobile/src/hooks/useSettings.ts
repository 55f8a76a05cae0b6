import { useStore } from 'zustand';
import type { Settings } from '@/db/schema/settings';
import { useRuntime } from '@/runtime/context';
import { useWrite } from './useWrite';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings, (settings) => settings[key]);
}

export function useUpdateSettings() {
  return useWrite(({ settings }, changes: Partial<Settings>) => settings.update(changes)).mutate;
}
