import { fitCalibration, type JudgedEvent } from '@fellglow/core/conditions/calibration';
import type { Calibration } from '@fellglow/core/conditions/prediction';
import { queryOptions } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { judgements } from '@/db/schema/judgements';
import { predictions } from '@/db/schema/predictions';
import type { Runtime } from '@/runtime/runtime';

/** Apart from `HISTORY_KEY`, because opening a prediction need not repeat the fit. */
export const CALIBRATION_KEY = ['calibration'];

function listJudgedEvents(db: Queryable): Promise<JudgedEvent[]> {
  return db
    .select({
      condition: predictions.condition,
      pRaw: predictions.pRaw,
      detectorVersion: predictions.detectorVersion,
      windowStartMs: predictions.windowStart,
      outcome: judgements.outcome,
      judgedAtMs: judgements.judgedAt,
    })
    .from(judgements)
    .innerJoin(predictions, eq(predictions.id, judgements.predictionId))
    .all();
}

export function getCalibrationQuery({ db }: Runtime) {
  return queryOptions({
    queryKey: CALIBRATION_KEY,
    queryFn: async () => fitCalibration(await listJudgedEvents(db)),
  });
}

/** The `calibration` input of `predict`. It is cached until a judgement changes. */
export function loadCalibration(runtime: Runtime): Promise<Calibration> {
  return runtime.queryClient.fetchQuery(getCalibrationQuery(runtime));
}
