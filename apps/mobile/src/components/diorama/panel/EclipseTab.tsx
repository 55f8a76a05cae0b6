import type { Endpoint } from '@fellglow/core/alignment/shot';
import type { SceneSky, SkyMoment } from '@fellglow/core/diorama/skyMoment';
import { LAST_ECLIPSE_YEAR, type Eclipse } from '@fellglow/core/sky/eclipses';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EclipseGlyph from 'lucide-react-native/icons/eclipse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { findComingEclipse, type VisibleEclipse } from '../hooks/useEclipses';
import { CoverageRing } from './CoverageRing';
import { EclipsePicker } from './EclipsePicker';
import { EclipseScrubber } from './EclipseScrubber';
import { TabMessage, TabSkeleton } from './TabStates';
import { useEclipseTexts } from './useEclipseTexts';

interface EclipseTabProps {
  photographer: Endpoint;
  sky: SceneSky;
  moment: SkyMoment;
  /** Undefined while they are being found. */
  eclipses: Eclipse[] | undefined;
  setTime(timeMs: number): void;
  onShow(eclipse: VisibleEclipse): void;
}

interface EclipseDetailsProps extends EclipseTabProps {
  eclipse: VisibleEclipse;
  onOpenPicker(): void;
}

/** Shows the live coverage during `eclipse`, and its greatest coverage before it. */
function EclipseDetails({
  eclipse,
  photographer,
  sky,
  moment,
  setTime,
  onShow,
  onOpenPicker,
}: EclipseDetailsProps) {
  const { t } = useTranslation('diorama');
  const { zone } = photographer;
  const format = useFormat(zone);
  const texts = useEclipseTexts(zone);
  const isActive = moment.timeMs >= eclipse.partial.startMs;
  const { coverage, moonDiameterDeg, sunDiameterDeg } = isActive ? moment : eclipse.visible;
  const ratio = format.number(moonDiameterDeg / sunDiameterDeg, 2);
  const caveat = texts.getCaveat(eclipse);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <CoverageRing coverage={coverage} />
        <View className="flex-1">
          <Text variant="rowTitle">{texts.getTitle(eclipse)}</Text>
          <Text variant="meta" tone="quiet">
            {joinFacts(texts.getDate(eclipse), t('eclipse.sizeRatio', { ratio }))}
          </Text>
          {caveat !== null && (
            <Text variant="meta" tone="amber">
              {caveat}
            </Text>
          )}
        </View>
        <IconButton glyph={ChevronDown} label={t('eclipse.choose')} onPress={onOpenPicker} />
      </View>
      {isActive ? (
        <EclipseScrubber {...{ eclipse, sky, moment, zone, setTime }} />
      ) : (
        <Button
          kind="outlined"
          glyph={EclipseGlyph}
          label={t('eclipse.show')}
          className="mt-4"
          onPress={() => onShow(eclipse)}
        />
      )}
    </>
  );
}

export function EclipseTab(props: EclipseTabProps) {
  const { photographer, moment, eclipses, onShow } = props;
  const { t } = useTranslation('diorama');
  const [isPicking, setIsPicking] = useState(false);
  if (!eclipses) return <TabSkeleton />;
  const eclipse = findComingEclipse(eclipses, moment.timeMs);
  const openPicker = () => setIsPicking(true);

  function pickEclipse(pickedEclipse: VisibleEclipse): void {
    setIsPicking(false);
    onShow(pickedEclipse);
  }

  return (
    <>
      {eclipse ? (
        <EclipseDetails {...props} eclipse={eclipse} onOpenPicker={openPicker} />
      ) : (
        <TabMessage glyph={EclipseGlyph} text={t('eclipse.none', { year: LAST_ECLIPSE_YEAR })}>
          <Button
            kind="outlined"
            label={t('eclipse.choose')}
            className="grow"
            onPress={openPicker}
          />
        </TabMessage>
      )}
      {isPicking && (
        <EclipsePicker
          {...{ photographer, eclipses }}
          onPick={pickEclipse}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
