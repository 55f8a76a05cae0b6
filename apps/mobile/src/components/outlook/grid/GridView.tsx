import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { Period } from '@fellglow/core/outlook/periods';
import { isRecommended } from '@fellglow/core/outlook/rating';
import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Bone } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useOrigin } from '@/hooks/useOrigin';
import { joinFacts } from '@/i18n/formatter';
import type { RatedSpot } from '@/outlook/useOutlook';
import { openSpotConditions } from '../openSpotConditions';
import { usePeriodTitle } from '../usePeriodTitle';
import type { OutlookViewProps } from '../viewProps';
import { PeriodColumns, VerdictMark } from './GridCell';
import { GridHeader, GridLegend } from './GridHeader';

/** The row in words, for screen readers. */
function useRowSummary({ spot, isLoading, ratings }: RatedSpot, periods: Period[]): string {
  const { t } = useTranslation(['outlook', 'common']);
  const formatTitle = usePeriodTitle(spot.zone);
  if (isLoading) return t('common:loading');
  if (ratings.every(({ verdict }) => verdict === 'unknown')) return t('verdict.unknown');
  const entries = ratings.flatMap(({ verdict, prediction }, index) =>
    prediction && isRecommended(verdict)
      ? joinFacts(
          formatTitle(periods[index]),
          t(`verdict.${verdict}`),
          t(`common:conditionName.${prediction.condition}`),
        )
      : [],
  );
  return entries.join('; ') || t('nothingLikely');
}

const GridRow = memo(function GridRow({
  ratedSpot,
  periods,
}: {
  ratedSpot: RatedSpot;
  periods: Period[];
}) {
  const { spot, isLoading, ratings } = ratedSpot;
  const format = useFormat();
  const origin = useOrigin();
  const summary = useRowSummary(ratedSpot, periods);
  return (
    <Touchable
      testID="outlook-grid-row"
      label={`${spot.name}: ${summary}`}
      onPress={() => openSpotConditions(spot)}
      frameClassName="mx-4 mb-2"
    >
      <Card contours="none" className="gap-0.5 p-1.5">
        <View className="flex-row items-center gap-1 pl-1">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {spot.name}
          </Text>
          {origin && (
            <Text variant="meta" tone="quiet">
              {format.distance(roughDistanceM(origin, spot) / 1000)}
            </Text>
          )}
          <Icon glyph={ChevronRight} size={14} />
        </View>
        {isLoading ? (
          <Bone className="h-[30px]" />
        ) : (
          <PeriodColumns
            periods={periods}
            renderCell={(_, index) => (
              <VerdictMark
                verdict={ratings[index].verdict}
                condition={ratings[index].prediction?.condition}
              />
            )}
          />
        )}
      </Card>
    </Touchable>
  );
});

/** Every spot against every period. A row opens the spot's conditions. */
export function GridView({ outlook, actions, status, footer }: OutlookViewProps) {
  const { t } = useTranslation('outlook');
  const { periods, zone, ratedSpots } = outlook;
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <View className="flex-row items-center gap-2">
          <Text role="heading" aria-level={2} variant="headline" className="flex-1">
            {t('grid.title')}
          </Text>
          {actions}
        </View>
        {status}
      </View>
      <GridHeader periods={periods} zone={zone} />
      <FlashList
        data={ratedSpots}
        keyExtractor={({ spot }) => spot.id}
        renderItem={({ item }) => <GridRow ratedSpot={item} periods={periods} />}
        ListFooterComponent={
          <>
            <GridLegend />
            {footer}
          </>
        }
      />
    </>
  );
}
