import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { Redirect, router } from 'expo-router';
import Mountain from 'lucide-react-native/icons/mountain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Bone, RowBones, Skeleton } from '@/components/ui/Loading';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useTerrain } from '@/hooks/useTerrain';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';
import { goBack } from '@/utils/navigation';
import { getStandingLinesLink, parseStandingSearch } from '@/utils/shotParams';
import { getTerrainKey } from '../terrainKey';
import { TruncationNotice } from '../TruncationNotice';
import { useRouteSearch } from '../useRouteSearch';
import { StandingScreen } from './StandingScreen';
import { useStandingLines } from './useStandingLines';

function SearchOutcome({ search }: { search: StandingSearch }) {
  const { t } = useTranslation(['alignment', 'common']);
  const { subject, query } = search;
  const format = useFormat(subject.zone);
  const liveTerrain = useTerrain(subject);
  const { lines, hasMoreLines, traceMoreLines, nextPageMs } = useStandingLines(search, liveTerrain);
  const subtitle = joinFacts(
    usePlaceName(subject),
    lines?.[0] && format.zoneNote(lines[0].pass.bestMs),
  );
  const header = <ScreenHeader title={t('form.mode.standing')} subtitle={subtitle} />;
  const editAction = { label: t('results.editSearch'), onPress: goBack };

  if (!lines) {
    return (
      <Screen header={header}>
        <Skeleton>
          <Bone className="h-80" />
          <RowBones />
        </Skeleton>
      </Screen>
    );
  }
  // Level ground can stand in for the terrain around a tower, but not around a summit.
  if (!liveTerrain.terrain && subject.heightM <= search.eyeHeightM) {
    const actions = [{ label: t('common:retry'), onPress: liveTerrain.retry }, editAction];
    return (
      <Screen header={header}>
        <EmptyCard
          glyph={Mountain}
          accent="amber"
          title={t('standing.needsTerrainTitle')}
          text={t('standing.needsTerrainText')}
          actions={actions}
        />
      </Screen>
    );
  }

  const truncationNotice = !hasMoreLines && nextPageMs !== null && (
    <TruncationNotice
      lastDate={format.date(nextPageMs, 'dayMonthYear')}
      onContinue={() =>
        router.push(
          getStandingLinesLink({ ...search, query: { ...query, pageStartMs: nextPageMs } }),
        )
      }
    />
  );
  if (lines.length === 0) {
    return (
      <Screen header={header}>
        <EmptyCard
          glyph={SearchX}
          accent="amber"
          title={t('standing.emptyTitle')}
          text={t('standing.emptyText')}
          actions={[editAction]}
        />
        {truncationNotice}
      </Screen>
    );
  }
  return (
    <StandingScreen
      key={getTerrainKey(liveTerrain)}
      {...{ search, lines, header }}
      terrain={liveTerrain.terrain}
      onEndReached={traceMoreLines}
      listFooter={
        <>
          {hasMoreLines && (
            <Skeleton>
              <RowBones count={1} />
            </Skeleton>
          )}
          {truncationNotice}
        </>
      }
    />
  );
}

export function StandingRoute() {
  const { search, searchKey } = useRouteSearch(parseStandingSearch);
  return search ? (
    <SearchOutcome key={searchKey} search={search} />
  ) : (
    <Redirect href={links.alignment()} />
  );
}
