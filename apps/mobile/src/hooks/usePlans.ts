import { skipToken, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import {
  deletePlan,
  findPlan,
  insertPlan,
  listPlans,
  updatePlan,
  type PlanChanges,
} from '@/db/plans';
import type { Plan, PlanDraft } from '@/db/schema/plans';
import { useRuntime } from '@/runtime/context';
import { showToast } from '@/store/toast';
import { useWrite } from './useWrite';

export const PLANS_KEY = ['plans'];

export function usePlans() {
  const { db } = useRuntime();
  return useQuery({ queryKey: PLANS_KEY, queryFn: () => listPlans(db) });
}

/** Its data is null once the plan is gone. */
export function usePlan(id: string | undefined) {
  const { db } = useRuntime();
  return useQuery({
    queryKey: [...PLANS_KEY, id],
    queryFn: id ? () => findPlan(db, id) : skipToken,
  });
}

export function useSavePlan() {
  return useWrite(
    ({ db, services }, draft: PlanDraft) =>
      insertPlan(db, { ...draft, id: randomUUID(), createdAt: services.clock.nowMs() }),
    [PLANS_KEY],
  );
}

export function useUpdatePlan() {
  return useWrite(({ db }, changes: PlanChanges) => updatePlan(db, changes), [PLANS_KEY]);
}

/** Deletes at once, and offers to undo it in a toast. */
export function useDeletePlan() {
  const { t } = useTranslation(['alignment', 'common']);
  const restore = useWrite(({ db }, plan: Plan) => insertPlan(db, plan), [PLANS_KEY]);
  return useWrite(
    async ({ db }, plan: Plan) => {
      await deletePlan(db, plan.id);
      showToast({
        kind: 'notice',
        message: t('plan.deleted', { name: plan.name }),
        action: { label: t('common:undo'), onPress: () => restore.mutate(plan) },
      });
    },
    [PLANS_KEY],
  );
}
