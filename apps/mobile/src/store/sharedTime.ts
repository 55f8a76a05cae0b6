import { createStore } from 'zustand';

/** The moment that Shadow Map, Horizon Chart, Diorama and AR Sky all show. Null follows the clock. */
export const sharedTime = createStore<{ chosenMs: number | null }>(() => ({ chosenMs: null }));

export function setSharedTime(chosenMs: number | null): void {
  sharedTime.setState({ chosenMs });
}
