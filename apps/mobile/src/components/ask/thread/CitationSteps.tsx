import type { Place } from '@fellglow/core/geo/place';
import { createTrack } from '@fellglow/core/sky/track';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Citation } from '@/ai/citation';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { skyColourAt } from '@/theme/skyScale';
import { useTheme } from '@/theme/ThemeProvider';

interface Step {
  kind: 'leave' | 'start' | 'best' | 'end';
  timeMs: number;
}

/** The event's times in order, each dot in the colour of the sky at that time. */
export function CitationSteps({ place, citation }: { place: Place; citation: Citation }) {
  const { t } = useTranslation('ask');
  const { paint } = useTheme();
  const format = useFormat(place.zone);
  const sunTrack = createTrack('sun', place);
  const { window, suggestedTime, departureMs } = citation;

  const eventSteps: Step[] = [
    { kind: 'start', timeMs: window.startMs },
    { kind: 'best', timeMs: suggestedTime },
    { kind: 'end', timeMs: window.endMs },
  ];
  const steps = eventSteps.filter(
    ({ kind, timeMs }) => kind === 'best' || format.time(timeMs) !== format.time(suggestedTime),
  );
  if (departureMs !== null) steps.push({ kind: 'leave', timeMs: departureMs });
  steps.sort((a, b) => a.timeMs - b.timeMs);

  return (
    <View className="flex-row">
      {steps.map(({ kind, timeMs }, index) => (
        <View key={kind} accessible className="flex-1 items-center">
          <View className="mb-1 h-4 w-full flex-row items-center gap-1">
            <View className={`h-0.5 flex-1 ${index > 0 ? 'bg-track' : ''}`} />
            <View
              className={`rounded-full border border-inactive ${kind === 'best' ? 'h-4 w-4' : 'p-1'}`}
              style={{ backgroundColor: paint(skyColourAt(sunTrack.at(timeMs).airlessDeg)) }}
            />
            <View className={`h-0.5 flex-1 ${index < steps.length - 1 ? 'bg-track' : ''}`} />
          </View>
          <Text variant="label" mono>
            {format.time(timeMs)}
          </Text>
          <Text variant="caption" tone="quiet" className="text-center">
            {t(`step.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
