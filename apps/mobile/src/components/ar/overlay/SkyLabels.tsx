import { COMPASS_LABELS, ELEVATION_CIRCLES } from '@fellglow/core/ar/scene/gridLayer';
import type { EventLabel, HourLabel, PathLayer } from '@fellglow/core/ar/scene/pathLayer';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOverlayColours } from './overlayContext';
import { ProjectedLabel } from './ProjectedLabel';

/** Every second hour names its path, so that colour is not the only distinction. */
const NAMED_HOUR_INTERVAL = 2;

function Tag({ labelId, children }: { labelId: string; children: ReactNode }) {
  const { label } = useOverlayColours();
  return (
    <ProjectedLabel labelId={labelId}>
      <View
        className="m-px flex-row items-center gap-1 rounded-md px-1.5 py-px"
        style={{ backgroundColor: label }}
      >
        {children}
      </View>
    </ProjectedLabel>
  );
}

function TimeTag({ label, zone }: { label: EventLabel | HourLabel; zone: string }) {
  const { t } = useTranslation('ar');
  const format = useFormat(zone);
  const textStyle = { color: useOverlayColours()[label.target] };
  const isEvent = 'threshold' in label;
  const hasName = isEvent || Math.floor(label.timeMs / HOUR_MS) % NAMED_HOUR_INTERVAL === 0;
  return (
    <Tag labelId={label.id}>
      {hasName && (
        <Text variant="caption" weight="medium" style={textStyle}>
          {isEvent
            ? t(`event.${label.threshold}.${label.motion}`)
            : t(`targetShort.${label.target}`)}
        </Text>
      )}
      <Text variant="caption" weight="medium" mono style={textStyle}>
        {format.time(label.timeMs)}
      </Text>
    </Tag>
  );
}

interface SkyLabelsProps {
  pathLabels: PathLayer['labels'];
  zone: string;
}

export const SkyLabels = memo(function SkyLabels({ pathLabels, zone }: SkyLabelsProps) {
  const format = useFormat(zone);
  return (
    <>
      {ELEVATION_CIRCLES.map(({ id, elevationDeg }) => (
        <Tag key={id} labelId={id}>
          <Text variant="caption" tone="art" mono>
            {format.degrees(elevationDeg)}
          </Text>
        </Tag>
      ))}
      {COMPASS_LABELS.map(({ id, azimuthDeg }) => (
        <Tag key={id} labelId={id}>
          <Text variant="label" tone="art">
            {format.compassPoint(azimuthDeg)}
          </Text>
        </Tag>
      ))}
      {pathLabels.map((label) => (
        <TimeTag key={label.id} label={label} zone={zone} />
      ))}
    </>
  );
});
