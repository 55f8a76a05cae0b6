import type { StandingLine } from '@fellglow/core/alignment/standingLine';
import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { isHidden } from '@fellglow/core/alignment/visibility';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { LightLabel } from '../LightLabel';
import { PassThumbnail } from '../PassThumbnail';
import { VisibilityBar } from './VisibilityBar';

interface LineRowProps {
  search: StandingSearch;
  line: StandingLine;
  isSelected: boolean;
  onPress(): void;
}

export function LineRow({ search, line, isSelected, onPress }: LineRowProps) {
  const { t } = useTranslation('alignment');
  const format = useFormat(search.subject.zone);
  const { pass, suggestedPoint } = line;
  const points = line.segments.flatMap((segment) => segment.points);
  const timesMs = points.map(({ timeMs }) => timeMs);
  const hiddenCount = points.filter(({ visibility }) => isHidden(visibility)).length;

  const title = joinFacts(
    format.date(suggestedPoint.timeMs),
    t(`standing.${search.query.body}.${pass.isRising ? 'rise' : 'set'}`),
  );
  const times = format.timeRange(Math.min(...timesMs), Math.max(...timesMs));
  const distances = t('standing.distances', {
    min: format.distance(points[0].distanceM / 1000),
    max: format.distance(points[points.length - 1].distanceM / 1000),
    direction: format.compassPoint(suggestedPoint.position.azimuthDeg + 180),
  });
  const hiddenLabel =
    hiddenCount > 0 &&
    t('standing.hidden', { percent: format.percent((100 * hiddenCount) / points.length) });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinFacts(title, times, distances, t(`light.${suggestedPoint.light}`), hiddenLabel)}
      onPress={onPress}
      frameClassName="mb-1.5"
      className={`flex-row items-center gap-3 rounded-xl border px-2.5 py-2 ${isSelected ? 'border-blue-line bg-blue-tint' : 'border-outline bg-card'}`}
    >
      <PassThumbnail state={suggestedPoint} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold">{title}</Text>
          <LightLabel state={suggestedPoint} />
        </View>
        <Text variant="meta" tone="quiet">
          <Text variant="label" mono>
            {times}
          </Text>
          {` · ${distances}`}
        </Text>
        <View className="min-h-4 flex-row items-center gap-2">
          <View className="h-1.5 w-3/5 overflow-hidden rounded-full bg-track">
            <VisibilityBar line={line} maxDistanceM={search.maxDistanceM} />
          </View>
          {hiddenLabel && (
            <Text variant="caption" tone="red" className="flex-1 text-right">
              {hiddenLabel}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
