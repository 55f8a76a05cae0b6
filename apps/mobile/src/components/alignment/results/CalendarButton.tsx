import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row, RowGroup } from '@/components/ui/Rows';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { joinFacts } from '@/i18n/formatter';
import { useCalendarExport, type CalendarShot } from '../useCalendarExport';

interface CalendarButtonProps {
  title: string;
  shot: CalendarShot;
  resultCount: number;
  listAllShots(): CalendarShot[];
}

export function CalendarButton({ title, shot, resultCount, listAllShots }: CalendarButtonProps) {
  const { t } = useTranslation('alignment');
  const format = useFormat(shot.photographer.zone);
  const location = usePlaceName(shot.photographer);
  const { mutate, isPending } = useCalendarExport();
  const [isOpen, setOpen] = useState(false);
  const closeSheet = () => setOpen(false);
  const exportShots = (shots: CalendarShot[]) =>
    mutate({ title, location, shots }, { onSuccess: closeSheet });

  return (
    <>
      <IconButton glyph={CalendarPlus} label={t('calendar.title')} onPress={() => setOpen(true)} />
      {isOpen && (
        <FormSheet title={t('calendar.title')} onClose={closeSheet}>
          <RowGroup help={t('calendar.help')}>
            <Row
              glyph={CalendarPlus}
              label={t('calendar.selected')}
              detail={joinFacts(format.date(shot.timeMs, 'full'), format.time(shot.timeMs))}
              disabled={isPending}
              onPress={() => exportShots([shot])}
            />
            {resultCount > 1 && (
              <Row
                glyph={CalendarDays}
                label={t('calendar.all', { total: resultCount })}
                disabled={isPending}
                onPress={() => exportShots(listAllShots())}
              />
            )}
          </RowGroup>
        </FormSheet>
      )}
    </>
  );
}
