import {
  getCloudClearanceM,
  listCloudTops,
  type InversionSite,
} from '@fellglow/core/outlook/cloudClearance';
import { findNextTwilightIndex, getPeriodKey } from '@fellglow/core/outlook/periods';
import { rankSpots } from '@fellglow/core/outlook/rating';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/Card';
import { useNowMs } from '@/hooks/useNow';
import type { RatedSpot } from '@/outlook/useOutlook';
import { usePeriodTitle } from '../usePeriodTitle';
import { getVerdictStyle } from '../verdictStyles';
import type { OutlookViewProps } from '../viewProps';
import { OriginLabel } from './OriginLabel';
import { PeriodStrip } from './PeriodStrip';
import { RankingItem } from './RankingItem';

function toInversionSite({ spot, relief, ratings }: RatedSpot, periodIndex: number): InversionSite {
  const groundM = spot.elevationM ?? relief?.groundM ?? null;
  return { lat: spot.lat, lon: spot.lon, groundM, inversion: ratings[periodIndex].inversion };
}

/** The spots in one period, best first. */
export function RankingView({ outlook, actions, status, footer }: OutlookViewProps) {
  const { periods, zone, ratedSpots } = outlook;
  const formatTitle = usePeriodTitle(zone);
  const nowMs = useNowMs();
  const listRef = useRef<FlashListRef<RatedSpot>>(null);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const selectedIndex = periods.findIndex((period) => getPeriodKey(period) === selectedKey);
  const periodIndex =
    selectedIndex === -1 ? Math.max(0, findNextTwilightIndex(periods, nowMs)) : selectedIndex;
  const period = periods[periodIndex];
  const ranking = useMemo(() => rankSpots(ratedSpots, periodIndex), [ratedSpots, periodIndex]);
  const cloudTops = useMemo(
    () => listCloudTops(ratedSpots.map((ratedSpot) => toInversionSite(ratedSpot, periodIndex))),
    [ratedSpots, periodIndex],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedKey]);

  return (
    <>
      <View className="flex-row items-center gap-2 pb-2 pr-4">
        <PeriodStrip outlook={outlook} selectedIndex={periodIndex} onSelect={setSelectedKey} />
        {actions}
      </View>
      <FlashList
        ref={listRef}
        data={ranking}
        keyExtractor={({ spot }) => spot.id}
        getItemType={(_, index) => (index === 0 ? 'lead' : 'row')}
        renderItem={({ item, index }) => (
          <RankingItem
            spot={item.spot}
            relief={item.relief}
            isLoading={item.isLoading}
            isFirst={index === 0}
            rating={item.ratings[periodIndex]}
            verdictStyle={getVerdictStyle(item.ratings[periodIndex].verdict, period.kind)}
            cloudClearanceM={getCloudClearanceM(toInversionSite(item, periodIndex), cloudTops)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-2 px-4 pb-2 pt-1">
            <SectionHeader title={formatTitle(period)} aside={<OriginLabel />} />
            {status}
          </View>
        }
        ListFooterComponent={footer}
      />
    </>
  );
}
