import { clockMsOf, instantOf, localDateOf, type LocalDate } from '@fellglow/core/time/zoned';
import { useNowMs } from '@/hooks/useNow';
import { useSharedTime } from '@/hooks/useSharedTime';

/** The date in `zone` of the time that the planning screens share. Setting it keeps the time of day. */
export function useMapDate(zone: string) {
  const { timeMs, setTime } = useSharedTime();
  const today = localDateOf(useNowMs(), zone);
  const date = localDateOf(timeMs, zone);

  function setDate(nextDate: LocalDate | null) {
    setTime(nextDate === null ? null : instantOf(nextDate, clockMsOf(timeMs, zone), zone));
  }

  return { date, isToday: date === today, setDate };
}
