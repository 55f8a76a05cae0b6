import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { findNearestSunEvent } from './sunEvent';
import type { HorizonScene } from './useHorizonScene';

/** The hub cannot grow with the system's text size. The table under the strip repeats its time. */
const FIXED_SIZE = { maxFontSizeMultiplier: 1, className: 'text-center' };

export function RingHub({ scene, radius }: { scene: HorizonScene; radius: number }) {
  const { t } = useTranslation('terrain');
  const format = useFormat(scene.place.zone);
  const event = findNearestSunEvent(scene.paths.sun, scene.timeMs);
  const direction =
    event &&
    joinFacts(
      format.azimuth(event.azimuthDeg),
      t('hub.elevation', { angle: format.degrees(event.elevationDeg) }),
    );
  const caption = scene.panorama.hasTerrain ? direction : t('levelHorizon');
  return (
    <View
      className="items-center justify-center rounded-full bg-card px-1"
      style={{ width: 2 * radius, height: 2 * radius }}
    >
      <Text variant="overline" tone="quiet" style={{ letterSpacing: 0.2 }} {...FIXED_SIZE}>
        {t(`hub.${event?.kind ?? 'directSun'}`)}
      </Text>
      <Text variant="screenTitle" mono {...FIXED_SIZE}>
        {event
          ? format.time(event.timeMs)
          : format.duration(scene.paths.sun.skyline.visibleDurationMs)}
      </Text>
      <Text variant="caption" tone={scene.panorama.hasTerrain ? 'quiet' : 'amber'} {...FIXED_SIZE}>
        {caption}
      </Text>
    </View>
  );
}
