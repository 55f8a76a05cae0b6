import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { create } from 'zustand';

export interface ShareCardContent {
  place: Place;
  prediction: Prediction;
  /** Undefined if the forecast is no longer cached. */
  forecastFetchedAt?: number;
}

export const useShareCardStore = create<{ content: ShareCardContent | null }>(() => ({
  content: null,
}));

export function showShareCard(content: ShareCardContent): void {
  useShareCardStore.setState({ content });
}

export function hideShareCard(): void {
  useShareCardStore.setState({ content: null });
}
