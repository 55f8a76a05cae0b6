import type { AlignmentSearch } from '@fellglow/core/alignment/shot';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Bone, RowBones, Skeleton } from '@/components/ui/Loading';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { links } from '@/utils/links';
import { parseAlignmentSearch } from '@/utils/shotParams';
import { useAlignmentResults } from '../useAlignmentResults';
import { useRouteSearch } from '../useRouteSearch';
import { NoResults } from './NoResults';
import { ResultsScreen } from './ResultsScreen';

function SearchOutcome({ search, focusTimeMs }: { search: AlignmentSearch; focusTimeMs?: number }) {
  const { t } = useTranslation('alignment');
  const format = useFormat();
  const results = useAlignmentResults(search);
  const placeName = usePlaceName(search.photographer);
  const { body, azMin, azMax } = search.query;
  const title = search.subject?.name
    ? t(`results.overSubject.${body}`, { name: search.subject.name })
    : t(`results.inRange.${body}`, {
        range: `${format.typed(azMin, 1)}–${format.typed(azMax, 1)}°`,
      });

  if (results && results.passes.length > 0)
    return <ResultsScreen {...{ search, results, title, focusTimeMs }} />;
  return (
    <Screen header={<ScreenHeader title={title} subtitle={placeName} />}>
      {results ? (
        <NoResults search={search} miss={results.nearestMiss} />
      ) : (
        <Skeleton>
          <Bone className="aspect-[3/2] w-full" />
          <Bone className="h-14" />
          <RowBones />
        </Skeleton>
      )}
    </Screen>
  );
}

export function ResultsRoute() {
  const { search, searchKey, focusTimeMs } = useRouteSearch(parseAlignmentSearch);
  if (!search) return <Redirect href={links.alignment()} />;
  return <SearchOutcome key={searchKey} search={search} focusTimeMs={focusTimeMs} />;
}
