import { DAY_MS } from '@fellglow/core/time/durations';
import { expect, test, vi } from 'vitest';
import { judgements } from '@/db/schema/judgements';
import { predictions } from '@/db/schema/predictions';
import {
  createAfterglowSnapshot,
  createHistoryRuntime,
  LAKE,
  NIGHT_MS,
  NOON_MS,
} from '../../test/historyFixtures';
import { memoryDatabase } from '../../test/memoryDatabase';
import { deleteEventRecord, judgeSnapshot, recordSnapshot, restoreEventRecord } from './mutations';
import { findEventRecord, listJudgedEntries, listUnjudgedPredictions } from './queries';
import { getEventKey, getRowSnapshot } from './snapshot';

vi.mock('expo-crypto', () => import('node:crypto'));

const snapshot = createAfterglowSnapshot();
const refreshedSnapshot = createAfterglowSnapshot({ cloudHighPct: 20 });
const unlikelySnapshot = createAfterglowSnapshot({ cloudHighPct: 0 });
const eventKey = getEventKey(LAKE, snapshot.prediction);
const { endMs } = snapshot.prediction.window;

async function readSnapshot({ db }) {
  return getRowSnapshot((await findEventRecord(db, eventKey)).prediction);
}

test('a recorded snapshot is read back unchanged, without its spot id', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await recordSnapshot(runtime, snapshot, 'opened');
  expect(await readSnapshot(runtime)).toEqual({
    ...snapshot,
    place: { ...LAKE, spotId: undefined },
  });
});

test('an event that was never recorded has no record', async () => {
  const { db } = await createHistoryRuntime(NOON_MS);
  expect(await findEventRecord(db, eventKey)).toBeNull();
});

test('a refresh replaces an unjudged prediction', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await recordSnapshot(runtime, snapshot, 'opened');
  await recordSnapshot(runtime, refreshedSnapshot, 'opened');
  expect(refreshedSnapshot.prediction.central).not.toBe(snapshot.prediction.central);
  expect((await readSnapshot(runtime)).prediction).toEqual(refreshedSnapshot.prediction);
});

test('neither a refresh nor a second judgement changes a judged prediction', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes' });
  await recordSnapshot(runtime, refreshedSnapshot, 'alerted');
  await judgeSnapshot(runtime, { snapshot: refreshedSnapshot, outcome: 'no' });
  expect((await readSnapshot(runtime)).prediction).toEqual(snapshot.prediction);
});

test('concurrent judgements of one event leave one entry with the last outcome', async () => {
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await Promise.all(['yes', 'no'].map((outcome) => judgeSnapshot(runtime, { snapshot, outcome })));
  expect(await listJudgedEntries(runtime.db)).toMatchObject([{ judgement: { outcome: 'no' } }]);
});

test('changing the outcome keeps the note', async () => {
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes', note: 'Pink all over' });
  await judgeSnapshot(runtime, { snapshot, outcome: 'partly' });
  expect((await findEventRecord(runtime.db, eventKey)).judgement.note).toBe('Pink all over');
});

test('a failed judgement stores nothing', async () => {
  const { db } = await memoryDatabase({
    beforeStatement(sql) {
      if (sql.startsWith('insert into "Judgement"')) throw new Error('SQLITE_FULL');
    },
  });
  const runtime = await createHistoryRuntime(NIGHT_MS, db);
  await expect(judgeSnapshot(runtime, { snapshot, outcome: 'yes' })).rejects.toThrow();
  expect(await db.select().from(predictions)).toEqual([]);
});

test('an opened event is listed as unjudged until a week after its end', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await recordSnapshot(runtime, snapshot, 'opened');
  expect(await listUnjudgedPredictions(runtime.db, endMs + 7 * DAY_MS)).toHaveLength(1);
  expect(await listUnjudgedPredictions(runtime.db, endMs + 7 * DAY_MS + 1)).toEqual([]);
});

test('a judged event is not listed as unjudged', async () => {
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes' });
  expect(await listUnjudgedPredictions(runtime.db, NIGHT_MS)).toEqual([]);
});

test('an opened event without a badge is not listed as unjudged', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await recordSnapshot(runtime, unlikelySnapshot, 'opened');
  expect(await listUnjudgedPredictions(runtime.db, NIGHT_MS)).toEqual([]);
});

test('an alerted event stays listed as unjudged after it loses its badge', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await recordSnapshot(runtime, snapshot, 'alerted');
  await recordSnapshot(runtime, unlikelySnapshot, 'opened');
  expect(await listUnjudgedPredictions(runtime.db, NIGHT_MS)).toHaveLength(1);
});

test('recording deletes expired predictions unless they are judged', async () => {
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes' });
  await recordSnapshot(runtime, createAfterglowSnapshot({ date: '2027-10-22' }), 'opened');
  runtime.setNow(NOON_MS + 9 * DAY_MS);
  await recordSnapshot(runtime, createAfterglowSnapshot({ date: '2027-10-30' }), 'opened');
  const rows = await runtime.db.select().from(predictions).orderBy(predictions.date);
  expect(rows.map(({ date }) => date)).toEqual(['2027-10-21', '2027-10-30']);
});

test('deleting an event deletes its judgement', async () => {
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes' });
  await deleteEventRecord(runtime, eventKey);
  expect(await runtime.db.select().from(judgements)).toEqual([]);
});

test('restoring an event replaces a prediction recorded since its deletion', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes', note: 'Pink all over' });
  const deletedRecord = await deleteEventRecord(runtime, eventKey);
  await recordSnapshot(runtime, refreshedSnapshot, 'opened');
  await restoreEventRecord(runtime, deletedRecord);
  expect(await findEventRecord(runtime.db, eventKey)).toEqual(deletedRecord);
});
