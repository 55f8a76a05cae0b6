import type { Crossings } from '@fellglow/core/sky/crossings';
import { moonPhaseAt } from '@fellglow/core/sky/moonPhase';
import type { NightEvents } from '@fellglow/core/sky/nightEvents';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import Anchor from 'lucide-react-native/icons/anchor';
import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONDITION_GLYPHS } from '@/components/art/conditionGlyphs';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { UNKNOWN_FIGURE } from '@/i18n/formatter';
import type { DayLight } from './dayLight';

interface DayRowProps {
  glyph: Glyph;
  label: string;
  /** Morning and evening, or one cell across both columns. */
  cells: string[];
  glyphTone?: Tone;
  tone?: Tone;
}

function DayRow({ glyph, label, cells, tone, glyphTone = tone }: DayRowProps) {
  return (
    <View accessible className="min-h-[27px] flex-row items-center gap-2 py-0.5">
      <Icon glyph={glyph} tone={glyphTone} />
      <Text variant="label" weight="regular" tone={tone} className="flex-1">
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant="label"
          weight="medium"
          tone={tone}
          mono
          maxFontSizeMultiplier={1.15}
          className={`text-right ${index > 0 ? 'min-w-[86px]' : ''}`}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

const joinLines = (lines: string[]) => lines.join('\n') || UNKNOWN_FIGURE;

export function DayTable({ light, zone }: { light: DayLight; zone: string }) {
  const { t } = useTranslation('conditions', { keyPrefix: 'day' });
  const format = useFormat(zone);
  const { solarNoonMs, skyline } = light;

  function formatCrossings({ risesMs, setsMs, always }: Crossings, prefixes = ['', '']) {
    if (always) return [t(`always.${always}`)];
    return [risesMs, setsMs].map((timesMs, column) =>
      joinLines(timesMs.map((timeMs) => prefixes[column] + format.time(timeMs))),
    );
  }

  function formatTwilight(twilight: Crossings) {
    return twilight.always ? [t(`twilightAlways.${twilight.always}`)] : formatCrossings(twilight);
  }

  function formatSpans(spans: TimeSpan[]) {
    const formatSpan = ({ startMs, endMs }: TimeSpan) => format.timeRange(startMs, endMs);
    const morning = spans.filter(({ endMs }) => endMs <= solarNoonMs);
    const evening = spans.filter(({ startMs }) => startMs >= solarNoonMs);
    const crossesNoon = morning.length + evening.length < spans.length;
    const columns = crossesNoon ? [spans] : [morning, evening];
    return columns.map((column) => joinLines(column.map(formatSpan)));
  }

  const moonPhase = format.percent(moonPhaseAt(solarNoonMs).litFraction * 100);
  return (
    <View className="mt-1">
      <DayRow
        glyph={SunMoon}
        glyphTone="blue"
        label={t('blue')}
        cells={formatSpans(light.blueHours)}
      />
      <DayRow
        glyph={Sun}
        glyphTone="amber"
        label={t('golden')}
        cells={formatSpans(light.goldenHours)}
      />
      <DayRow
        glyph={Sunrise}
        glyphTone="amber"
        label={t('sun')}
        cells={formatCrossings(light.sun)}
      />
      {skyline && (
        <DayRow
          glyph={Mountain}
          tone="amber"
          label={t('skyline')}
          cells={formatCrossings(skyline)}
        />
      )}
      <DayRow
        glyph={Moon}
        label={t('moon', { phase: moonPhase })}
        cells={formatCrossings(light.moon, ['↑', '↓'])}
      />
      <View className="my-1.5 h-px bg-outline" />
      <DayRow glyph={Haze} tone="quiet" label={t('civil')} cells={formatTwilight(light.civil)} />
      <DayRow
        glyph={Anchor}
        tone="quiet"
        label={t('nautical')}
        cells={formatTwilight(light.nautical)}
      />
      <DayRow
        glyph={Sparkles}
        tone="quiet"
        label={t('astronomical')}
        cells={formatTwilight(light.astronomical)}
      />
    </View>
  );
}

export function NightTable({ night, zone }: { night: NightEvents; zone: string }) {
  const { t } = useTranslation('conditions', { keyPrefix: 'day' });
  const format = useFormat(zone);
  const formatSpans = (spans: TimeSpan[]) => [
    joinLines(spans.map(({ startMs, endMs }) => format.timeRange(startMs, endMs))),
  ];
  return (
    <>
      <DayRow
        glyph={MoonStar}
        glyphTone="blue"
        label={t('moonless')}
        cells={formatSpans(night.moonlessSpans)}
      />
      <DayRow
        glyph={CONDITION_GLYPHS.milkyWay}
        glyphTone="blue"
        label={t('galacticCore')}
        cells={formatSpans(night.galacticCoreSpans)}
      />
    </>
  );
}
