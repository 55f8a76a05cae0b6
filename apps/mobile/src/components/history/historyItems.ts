import type { LocalDate } from '@fellglow/core/time/zoned';
import {
  getHitRate,
  listConditionHitRates,
  type ConditionHitRate,
  type HitRate,
} from '@/history/hitRates';
import type { JudgedEntry, PredictionSummary } from '@/history/queries';

/** The position of a row in the card that it shares with its neighbours. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type HistoryItem = { key: string } & (
  | { type: 'totals'; hitRate: HitRate }
  | { type: 'unjudgedHeading' }
  | { type: 'unjudged'; prediction: PredictionSummary; hasBegun: boolean; position: RowPosition }
  | { type: 'hitRates'; hitRates: ConditionHitRate[] }
  | { type: 'monthHeading'; date: LocalDate; isLatest: boolean }
  | { type: 'judged'; entry: JudgedEntry; position: RowPosition }
);

function getRowPosition(index: number, rows: unknown[]): RowPosition {
  return { isFirst: index === 0, isLast: index === rows.length - 1 };
}

/** Events that have begun come first, from the latest back. Upcoming ones follow, soonest first. */
function listUnjudgedItems(predictions: PredictionSummary[], nowMs: number): HistoryItem[] {
  if (predictions.length === 0) return [];
  const hasBegun = ({ windowStart }: PredictionSummary) => windowStart <= nowMs;
  const upcoming = predictions.filter((prediction) => !hasBegun(prediction)).reverse();
  const rows = [...predictions.filter(hasBegun), ...upcoming].map(
    (prediction, index, sorted): HistoryItem => ({
      type: 'unjudged',
      key: prediction.id,
      prediction,
      hasBegun: hasBegun(prediction),
      position: getRowPosition(index, sorted),
    }),
  );
  return [{ type: 'unjudgedHeading', key: 'unjudgedHeading' }, ...rows];
}

function listJudgedItems(entries: JudgedEntry[]): HistoryItem[] {
  const entriesByMonth = new Map<string, JudgedEntry[]>();
  for (const entry of entries) {
    const month = entry.prediction.date.slice(0, 7);
    const monthEntries = entriesByMonth.get(month) ?? [];
    monthEntries.push(entry);
    entriesByMonth.set(month, monthEntries);
  }
  return [...entriesByMonth].flatMap(([month, monthEntries], monthIndex): HistoryItem[] => [
    { type: 'monthHeading', key: month, date: `${month}-01`, isLatest: monthIndex === 0 },
    ...monthEntries.map((entry, index): HistoryItem => ({
      type: 'judged',
      key: entry.judgement.id,
      entry,
      position: getRowPosition(index, monthEntries),
    })),
  ]);
}

/** The History screen as one flat list. Both inputs are sorted with the latest event first. */
export function listHistoryItems(
  { unjudged, judged }: { unjudged: PredictionSummary[]; judged: JudgedEntry[] },
  nowMs: number,
): HistoryItem[] {
  const unjudgedItems = listUnjudgedItems(unjudged, nowMs);
  const hitRate = getHitRate(judged);
  if (!hitRate) return unjudgedItems;
  return [
    { type: 'totals', key: 'totals', hitRate },
    ...unjudgedItems,
    { type: 'hitRates', key: 'hitRates', hitRates: listConditionHitRates(judged) },
    ...listJudgedItems(judged),
  ];
}
