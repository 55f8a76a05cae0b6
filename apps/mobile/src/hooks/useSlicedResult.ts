import type { Steps } from '@fellglow/core/work/steps';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { runInSlices } from '@/utils/runInSlices';

type Job<Result> = () => Steps<Result>;

interface SlicedResult<Result> {
  /** Of the last job that finished. Undefined before the first, and while `job` is null. */
  result: Result | undefined;
  /** True while `result` belongs to an earlier job. */
  isPending: boolean;
}

/**
 * Runs a memoised `job` in slices. When `job` changes, the running one finishes and only the newest
 * runs next, so a dragged slider gets a steady stream of results and never builds a backlog.
 */
export function useSlicedResult<Result>(job: Job<Result> | null): SlicedResult<Result> {
  const { showBoundary } = useErrorBoundary();
  const [enqueue] = useState(() => pLimit(1));
  const [finished, setFinished] = useState<{ job: Job<Result>; result: Result }>();

  useEffect(() => {
    if (!job) return;
    enqueue(async () => setFinished({ job, result: await runInSlices(job()) })).catch(showBoundary);
    return () => enqueue.clearQueue();
  }, [job, enqueue, showBoundary]);

  if (!job) return { result: undefined, isPending: false };
  return { result: finished?.result, isPending: finished?.job !== job };
}
