import { MINUTE_MS } from '@fellglow/core/time/durations';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SharedTime } from '@/hooks/useSharedTime';
import { TIME_STEP_MS } from './TimeSlider';

interface TimeHeadingProps extends SharedTime {
  zone: string;
  stepMs?: number;
  /** A line under the time. */
  children?: ReactNode;
}

/** The large time over a `TimeSlider`, with buttons for one step each way and for the present. */
export function TimeHeading({
  timeMs,
  isNow,
  setTime,
  zone,
  stepMs = TIME_STEP_MS,
  children,
}: TimeHeadingProps) {
  const { t } = useTranslation(['terrain', 'common']);
  const format = useFormat(zone);
  const step = format.duration(stepMs);
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="display" mono testID="shared-time">
            {stepMs < MINUTE_MS ? format.timeWithSeconds(timeMs) : format.time(timeMs)}
          </Text>
          <Text variant="meta" tone="quiet">
            {format.zoneNote(timeMs)}
          </Text>
        </View>
        {children}
      </View>
      {!isNow && (
        <IconButton
          kind="plain"
          glyph={Clock}
          label={t('common:now')}
          onPress={() => setTime(null)}
        />
      )}
      <IconButton
        glyph={Minus}
        label={t('time.earlier', { step })}
        onPress={() => setTime((Math.ceil(timeMs / stepMs) - 1) * stepMs)}
      />
      <IconButton
        glyph={Plus}
        label={t('time.later', { step })}
        onPress={() => setTime((Math.floor(timeMs / stepMs) + 1) * stepMs)}
      />
    </View>
  );
}
