import { findNearestPassIndex, type Pass } from '@fellglow/core/alignment/passes';
import type { Endpoint } from '@fellglow/core/alignment/shot';
import { MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PassThumbnail } from '@/components/alignment/PassThumbnail';
import { TimeSlider } from '@/components/terrain/TimeSlider';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SharedTime } from '@/hooks/useSharedTime';
import { joinFacts } from '@/i18n/formatter';
import { TimeStepRow } from './TimeStepRow';

const SLIDER_MARGIN_MS = 5 * MINUTE_MS;

function getSliderSpan({ startMs, endMs }: Pass): TimeSpan {
  return {
    startMs: Math.floor(startMs / MINUTE_MS) * MINUTE_MS - SLIDER_MARGIN_MS,
    endMs: Math.ceil(endMs / MINUTE_MS) * MINUTE_MS + SLIDER_MARGIN_MS,
  };
}

interface PassStepperProps {
  /** At least one, in time order. */
  passes: Pass[];
  photographer: Endpoint;
  time: SharedTime;
  onShow(pass: Pass): void;
  onClear(): void;
}

/** Shows the pass nearest to the screen's time, and steps to its neighbours. */
export function PassStepper({ passes, photographer, time, onShow, onClear }: PassStepperProps) {
  const { t } = useTranslation(['diorama', 'alignment']);
  const format = useFormat(photographer.zone);
  const { timeMs, setTime } = time;
  const index = findNearestPassIndex(passes, timeMs);
  const pass = passes[index];
  const span = getSliderSpan(pass);
  const isActive = timeMs >= span.startMs && timeMs < span.endMs;
  const createStep = (other?: Pass) => other && (() => onShow(other));

  return (
    <>
      <View className="min-h-[52px] flex-row items-center gap-3">
        <PassThumbnail state={pass} />
        <View className="flex-1">
          <Text variant="rowTitle">{format.date(pass.bestMs, 'full')}</Text>
          <Text variant="meta" tone="quiet">
            {joinFacts(
              t('alignment:facts.best', { time: format.time(pass.bestMs) }),
              pass.moon &&
                t('alignment:lit', { percent: format.percent(100 * pass.moon.litFraction) }),
              t(`alignment:light.${pass.light}`),
            )}
          </Text>
        </View>
        <IconButton glyph={X} label={t('alignments.clear')} onPress={onClear} />
      </View>
      {isActive ? (
        <>
          <View className="-mx-3">
            <TimeSlider
              place={photographer}
              {...{ timeMs, span }}
              stepMs={SECOND_MS}
              onChange={setTime}
            />
          </View>
          <TimeStepRow
            timeMs={timeMs}
            zone={photographer.zone}
            caption={t('alignments.position', { position: index + 1, total: passes.length })}
            previous={{
              glyph: ChevronLeft,
              label: t('alignments.previous'),
              onPress: createStep(passes[index - 1]),
            }}
            next={{
              glyph: ChevronRight,
              label: t('alignments.next'),
              onPress: createStep(passes[index + 1]),
            }}
          />
        </>
      ) : (
        <Button
          kind="outlined"
          glyph={Crosshair}
          label={t('alignments.show')}
          className="mt-4"
          onPress={() => onShow(pass)}
        />
      )}
    </>
  );
}
