import type { Endpoint } from '@fellglow/core/alignment/shot';
import type { SkyPosition } from '@fellglow/core/sky/track';
import type { Panorama } from '@fellglow/core/terrain/panorama/panorama';
import { findSkylineEvents } from '@fellglow/core/terrain/skylineEvents';
import { SECOND_MS } from '@fellglow/core/time/durations';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayPicker } from '@/components/terrain/DateStepper';
import { SunlightStatus } from '@/components/terrain/SunlightStatus';
import { TimeHeading } from '@/components/terrain/TimeHeading';
import { TIME_STEP_MS, TimeSlider } from '@/components/terrain/TimeSlider';
import { Segmented } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLocalDay } from '@/hooks/useLocalDay';
import type { SharedTime } from '@/hooks/useSharedTime';

const STEPS_MS = [TIME_STEP_MS, 15 * SECOND_MS, SECOND_MS];
/** A fine slider spans this many steps each way: an hour of 15 s steps, or 4 min of seconds. */
const FINE_STEP_COUNT = 120;

/** The slider's range at a fine step. It recentres only when `timeMs` leaves it. */
function useFineSpan(timeMs: number, stepMs: number): TimeSpan {
  const nearestStepMs = Math.round(timeMs / stepMs) * stepMs;
  const [centreMs, setCentreMs] = useState(nearestStepMs);
  const radiusMs = FINE_STEP_COUNT * stepMs;
  if (Math.abs(timeMs - centreMs) > radiusMs) setCentreMs(nearestStepMs);
  return { startMs: centreMs - radiusMs, endMs: centreMs + radiusMs + stepMs };
}

interface StepSliderProps {
  photographer: Endpoint;
  time: SharedTime;
  stepMs: number;
}

function StepSlider({ photographer, time: { timeMs, setTime }, stepMs }: StepSliderProps) {
  const fineSpan = useFineSpan(timeMs, stepMs);
  const span = stepMs === TIME_STEP_MS ? undefined : fineSpan;
  return (
    <View className="-mx-3">
      <TimeSlider place={photographer} {...{ timeMs, stepMs, span }} onChange={setTime} />
    </View>
  );
}

interface TimeTabProps extends Omit<StepSliderProps, 'stepMs'> {
  sun: SkyPosition;
  panorama: Panorama | null;
}

export function TimeTab({ photographer, time, sun, panorama }: TimeTabProps) {
  const { t } = useTranslation('diorama');
  const { zone } = photographer;
  const { timeMs } = time;
  const format = useFormat(zone);
  const [stepMs, setStepMs] = useState(TIME_STEP_MS);
  const day = useLocalDay(timeMs, zone);
  const events = useMemo(
    () => panorama && findSkylineEvents('sun', panorama.observer, panorama.horizonDeg, day),
    [panorama, day],
  );

  return (
    <>
      <TimeHeading {...time} zone={zone} stepMs={stepMs} />
      <SunlightStatus events={events} sun={sun} timeMs={timeMs} />
      <StepSlider key={stepMs} {...{ photographer, time, stepMs }} />
      <View className="flex-row flex-wrap gap-2">
        <DayPicker
          {...{ timeMs, zone }}
          onChange={time.setTime}
          frameClassName="grow"
          className="flex-row items-center justify-center gap-1.5 rounded-xl border border-outline px-2"
        >
          <Icon glyph={Calendar} size={14} />
          <Text variant="label" mono>
            {format.date(timeMs, 'dayMonthYear')}
          </Text>
        </DayPicker>
        <View className="grow">
          <Segmented
            label={t('timeStep')}
            choices={STEPS_MS.map((value) => ({ value, label: format.duration(value) }))}
            value={stepMs}
            onChange={setStepMs}
          />
        </View>
      </View>
    </>
  );
}
