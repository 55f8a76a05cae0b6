import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { isSurveyed } from '@/outlook/spotBadgesQuery';
import type { SpotBadgesState } from '@/outlook/useSpotBadges';
import { NoteList } from './ranking/NoteList';

/** Says that the list no longer needs a connection, once every spot has its forecast and survey. */
export function OfflineReadiness({ results }: Pick<SpotBadgesState, 'results'>) {
  const { t } = useTranslation('outlook');
  const format = useFormat();
  const isOnline = useOnline();
  const endTimesMs = results.flatMap((result) =>
    result?.forecast && !result.failure && isSurveyed(result.surroundings)
      ? result.forecast.untilMs
      : [],
  );
  if (!isOnline || endTimesMs.length < results.length) return null;

  const untilMs = Math.min(...endTimesMs);
  const time = `${format.date(untilMs, 'weekdayDay')}, ${format.time(untilMs)}`;
  const text = t('readyOffline', { count: results.length, time });
  return <NoteList notes={[{ glyph: CircleCheck, text, tone: 'quiet' }]} />;
}
