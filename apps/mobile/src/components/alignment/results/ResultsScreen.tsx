import { ALIGNMENT_ORDERS, sortAlignments } from '@fellglow/core/alignment/order';
import { findNearestPassIndex, type PassList } from '@fellglow/core/alignment/passes';
import type { Alignment } from '@fellglow/core/alignment/search';
import type { AlignmentSearch } from '@fellglow/core/alignment/shot';
import { getBoxCentre, getBoxWidthDeg } from '@fellglow/core/alignment/skyBox';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Box from 'lucide-react-native/icons/box';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useForecast } from '@/hooks/useForecast';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useSectorTerrain } from '@/hooks/useTerrain';
import { joinFacts } from '@/i18n/formatter';
import { getAlignmentResultsLink, getDioramaLink } from '@/utils/shotParams';
import { SavePlanSheet } from '../SavePlanSheet';
import { TruncationNotice } from '../TruncationNotice';
import { CalendarButton } from './CalendarButton';
import { getCloudCoverPct } from './cloudCover';
import { OrderPicker } from './OrderPicker';
import { PassRow } from './PassRow';
import { SelectedPass } from './SelectedPass';
import { useSelectedShot } from './useSelectedShot';

/** The first is the default. All the sun's passes through one box share their light. */
const ORDERS_BY_BODY = { moon: ALIGNMENT_ORDERS, sun: ['closest', 'date'] } as const;
const SECTOR_MARGIN_DEG = 4;
const MAX_SECTOR_DEG = 20;

interface ResultsScreenProps {
  search: AlignmentSearch;
  /** At least one pass. */
  results: PassList<Alignment>;
  title: string;
  focusTimeMs?: number;
}

export function ResultsScreen({ search, results, title, focusTimeMs }: ResultsScreenProps) {
  const { t } = useTranslation('alignment');
  const { photographer, query } = search;
  const { passes, nextPageMs } = results;
  const format = useFormat(photographer.zone);
  const placeName = usePlaceName(photographer);
  const { forecast } = useForecast(photographer);
  const liveTerrain = useSectorTerrain(photographer, {
    azimuthDeg: getBoxCentre(query).azimuthDeg,
    widthDeg: Math.min(MAX_SECTOR_DEG, getBoxWidthDeg(query) + SECTOR_MARGIN_DEG),
  });

  const orders = ORDERS_BY_BODY[query.body];
  const [order, setOrder] = useState<(typeof orders)[number]>(orders[0]);
  const sortedPasses = useMemo(() => sortAlignments(passes, order), [passes, order]);
  const [pass, setPass] = useState(() =>
    focusTimeMs === undefined ? sortedPasses[0] : passes[findNearestPassIndex(passes, focusTimeMs)],
  );
  const selection = useSelectedShot(search, pass, liveTerrain.terrain);
  const { shot, composePassShot } = selection;
  const [isSaving, setSaving] = useState(false);
  const listRef = useRef<FlashListRef<Alignment>>(null);
  const reducedMotion = useReducedMotion();

  function showInFrame(selectedPass: Alignment): void {
    setPass(selectedPass);
    listRef.current?.scrollToTop({ animated: !reducedMotion });
  }

  const openPage = (pageStartMs: number) =>
    router.push(getAlignmentResultsLink({ ...search, query: { ...query, pageStartMs } }));

  return (
    <Screen
      scrolls={false}
      header={
        <ScreenHeader title={title} subtitle={joinFacts(placeName, format.zoneNote(shot.timeMs))}>
          <CalendarButton
            title={title}
            shot={{ ...shot, window: selection.isMoved ? undefined : pass }}
            resultCount={passes.length}
            listAllShots={() => passes.map((window) => ({ ...composePassShot(window), window }))}
          />
        </ScreenHeader>
      }
      footer={
        <View className="flex-row gap-2.5">
          <Button
            kind="outlined"
            className="flex-1"
            glyph={Bookmark}
            label={t('plan.save')}
            onPress={() => setSaving(true)}
          />
          <Button
            className="flex-1"
            glyph={Box}
            label={t('results.openDiorama')}
            onPress={() => router.push(getDioramaLink(shot, search))}
          />
        </View>
      }
    >
      <FlashList
        ref={listRef}
        data={sortedPasses}
        keyExtractor={({ startMs }) => String(startMs)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
        ListHeaderComponent={
          <>
            <SelectedPass {...{ search, pass, selection, liveTerrain }} />
            {nextPageMs !== null && (
              <View className="mt-2.5">
                <TruncationNotice
                  lastDate={format.date(passes[passes.length - 1].bestMs, 'dayMonthYear')}
                  onContinue={() => openPage(nextPageMs)}
                />
              </View>
            )}
            <SectionHeader
              title={t('results.count', { count: passes.length })}
              aside={<OrderPicker orders={orders} order={order} onChange={setOrder} />}
            />
          </>
        }
        renderItem={({ item }) => (
          <PassRow
            pass={item}
            photographer={photographer}
            terrain={liveTerrain.terrain}
            cloudPct={getCloudCoverPct(forecast, item.bestMs)}
            isSelected={item === pass}
            onSelect={showInFrame}
            onOpen={() => router.push(getDioramaLink(composePassShot(item), search))}
          />
        )}
      />
      {isSaving && (
        <SavePlanSheet shot={shot} defaultName={title} onClose={() => setSaving(false)} />
      )}
    </Screen>
  );
}
