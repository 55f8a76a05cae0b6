import type { ConditionId } from '@fellglow/core/conditions/ids';
import { create } from 'zustand';

interface OutlookFilter {
  /** An empty list selects all conditions. */
  conditions: ConditionId[];
  radiusKm: number | null;
}

export const useOutlookFilter = create<OutlookFilter>(() => ({ conditions: [], radiusKm: null }));

export function isFilterActive({ conditions, radiusKm }: OutlookFilter): boolean {
  return conditions.length > 0 || radiusKm !== null;
}

export function resetOutlookFilter(): void {
  useOutlookFilter.setState(useOutlookFilter.getInitialState());
}
