import type { LatLon } from '@fellglow/core/geo/place';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import type { PlaceResult } from '@/places/placeResult';
import { isFilterActive, type PoiFilter } from '@/places/poiFilter';
import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from './usePlaceSearch';

interface SearchResultsProps {
  text: string;
  origin: LatLon;
  filter: PoiFilter;
  onSelect(result: PlaceResult): void;
}

export function SearchResults({ text, origin, filter, onSelect }: SearchResultsProps) {
  const { t } = useTranslation('map');
  const { results, isSearching, hasGazetteerFailed } = usePlaceSearch(text, origin, filter);
  const notes = [
    hasGazetteerFailed && t('search.townsFailed'),
    isFilterActive(filter) && t('search.filtered'),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Card
      role="region"
      aria-label={t('search.results')}
      rank="prompt"
      contours="none"
      frameClassName="shrink"
      className=""
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="pb-1.5"
      >
        {results.map((result, index) => (
          <Fragment key={`${result.kind} ${result.id}`}>
            {result.kind !== results[index - 1]?.kind && (
              <SectionHeader
                title={t(`search.groups.${result.kind}`)}
                className="px-4 pb-0.5 pt-3"
              />
            )}
            <PlaceRow result={result} origin={origin} onPress={onSelect} />
          </Fragment>
        ))}
        {results.length === 0 && isSearching && (
          <Skeleton className="gap-2.5 px-4 pb-3 pt-4">
            <Bone className="h-4 w-2/5" />
            <Bone className="h-3 w-full" />
            <Bone className="h-3 w-3/5" />
          </Skeleton>
        )}
        {results.length === 0 && !isSearching && (
          <View role="status" className="gap-1 px-4 pb-2.5 pt-4">
            <Text variant="rowTitle">{t('search.empty.title')}</Text>
            <Text tone="quiet">{t('search.empty.text')}</Text>
          </View>
        )}
        {notes !== '' && (
          <Text variant="meta" tone="amber" className="px-4 pb-2 pt-1">
            {notes}
          </Text>
        )}
      </ScrollView>
    </Card>
  );
}
