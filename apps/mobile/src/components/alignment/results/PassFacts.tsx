import { hasBestLight } from '@fellglow/core/alignment/order';
import type { SkyState } from '@fellglow/core/alignment/passes';
import type { Alignment } from '@fellglow/core/alignment/search';
import type { Shot } from '@fellglow/core/alignment/shot';
import { widthAtM } from '@fellglow/core/alignment/sight';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import Clock from 'lucide-react-native/icons/clock';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadoutRow, type Readout } from '@/components/ui/ReadoutRow';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { GlyphLabel } from '../LightLabel';

interface PassFactsProps {
  shot: Shot;
  /** At the time and place of `shot`. */
  state: SkyState;
  /** Null if `shot` has moved away from where the pass was computed. */
  pass: Alignment | null;
}

export function PassFacts({ shot, state, pass }: PassFactsProps) {
  const { t } = useTranslation('alignment');
  const { photographer, subject } = shot;
  const format = useFormat(photographer.zone);
  const { azimuthDeg, elevationDeg, diameterDeg } = state.position;
  const discWidthM =
    subject && widthAtM(diameterDeg, courseBetween(photographer, subject).distanceM);
  const readouts: Readout[] = [
    { value: format.azimuth(azimuthDeg, 1), caption: t('azimuth') },
    { value: format.degrees(elevationDeg, 1), caption: t('elevation') },
  ];
  if (state.moon) {
    const accent = hasBestLight(state) ? 'amber' : undefined;
    readouts.push({
      value: format.degrees(state.sunElevationDeg, 1),
      caption: t('facts.sun'),
      accent,
    });
  }
  readouts.push({ value: format.degrees(pass?.closestDeg ?? 0, 2), caption: t('facts.closest') });
  const times = joinFacts(
    t('facts.best', { time: format.timeWithSeconds(shot.timeMs) }),
    pass &&
      t('facts.window', {
        start: format.timeWithSeconds(pass.startMs),
        end: format.timeWithSeconds(pass.endMs),
      }),
  );

  return (
    <View className="gap-2">
      <ReadoutRow readouts={readouts} />
      <View className="gap-1 px-1">
        <GlyphLabel glyph={Clock} label={times} />
        {discWidthM !== null && (
          <GlyphLabel
            glyph={MoveHorizontal}
            label={t('facts.discWidth', {
              width: format.height(discWidthM, discWidthM < 10 ? 1 : 0),
            })}
          />
        )}
      </View>
    </View>
  );
}
