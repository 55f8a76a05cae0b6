import { sampleRange } from '@fellglow/core/ar/scene/shapes';
import { listContacts, roundToSeconds } from '@fellglow/core/diorama/eclipseContacts';
import type { SceneSky, SkyMoment } from '@fellglow/core/diorama/skyMoment';
import type { LocalEclipse } from '@fellglow/core/sky/eclipses';
import { SUNRISE_AIRLESS_DEG } from '@fellglow/core/sky/light';
import { MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HorizontalGradient } from '@/components/ui/HorizontalGradient';
import { Slider } from '@/components/ui/Slider';
import { useFormat } from '@/hooks/useFormat';
import { getCoverageColour } from '@/theme/dioramaColours';
import { TimeStepRow } from './TimeStepRow';

const GRADIENT_STEP_MS = 2 * MINUTE_MS;

const CoverageGradient = memo(function CoverageGradient({
  sky,
  span,
}: {
  sky: SceneSky;
  span: TimeSpan;
}) {
  const colours = sampleRange(span.startMs, span.endMs, GRADIENT_STEP_MS).map((timeMs) =>
    getCoverageColour(sky.getDiscs(timeMs).coverage),
  );
  return <HorizontalGradient colours={colours} />;
});

interface EclipseScrubberProps {
  eclipse: LocalEclipse;
  sky: SceneSky;
  moment: SkyMoment;
  zone: string;
  setTime(timeMs: number): void;
}

/** A slider from first to fourth contact, and buttons that jump from one contact to the next. */
export function EclipseScrubber({ eclipse, sky, moment, zone, setTime }: EclipseScrubberProps) {
  const { t } = useTranslation('diorama');
  const format = useFormat(zone);
  const { timeMs } = moment;
  const { startMs, endMs } = roundToSeconds(eclipse.partial);
  const contacts = listContacts(eclipse);
  const previous = contacts.findLast((contact) => contact.timeMs < timeMs);
  const current = contacts.find((contact) => contact.timeMs === timeMs);
  const next = contacts.find((contact) => contact.timeMs > timeMs);
  const valueText = format.timeWithSeconds(timeMs);

  function getCaption(): string | null {
    if (current) return t(`eclipse.contact.${current.id}`);
    if (moment.sun.airlessDeg < SUNRISE_AIRLESS_DEG) return t('eclipse.phase.sunDown');
    return moment.kind === 'none' ? null : t(`eclipse.phase.${moment.kind}`);
  }

  return (
    <>
      <View className="-mx-3">
        <Slider
          thumbs={[{ label: t('eclipse.time'), value: timeMs, valueText, onChange: setTime }]}
          min={startMs}
          max={endMs}
          step={SECOND_MS}
          track={<CoverageGradient sky={sky} span={eclipse.partial} />}
        />
      </View>
      <TimeStepRow
        {...{ timeMs, zone }}
        caption={getCaption()}
        previous={{
          glyph: SkipBack,
          label: t('eclipse.previousContact'),
          onPress: previous && (() => setTime(previous.timeMs)),
        }}
        next={{
          glyph: SkipForward,
          label: t('eclipse.nextContact'),
          onPress: next && (() => setTime(next.timeMs)),
        }}
      />
    </>
  );
}
