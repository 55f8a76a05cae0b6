import { relaxQuery, type NearestMiss } from '@fellglow/core/alignment/nearestMiss';
import type { AlignmentSearch } from '@fellglow/core/alignment/shot';
import { router } from 'expo-router';
import Expand from 'lucide-react-native/icons/expand';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, SectionHeader } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { getAlignmentFormLink, getAlignmentResultsLink } from '@/utils/shotParams';
import { PassThumbnail } from '../PassThumbnail';

function NearestMissCard({ search, miss }: { search: AlignmentSearch; miss: NearestMiss }) {
  const { t } = useTranslation('alignment');
  const format = useFormat(search.photographer.zone);
  const { pass, rightDeg, upDeg } = miss;
  const formatGap = (gapDeg: number) => ({
    angle: format.degrees(Math.abs(gapDeg), Math.abs(gapDeg) < 1 ? 2 : 1),
  });
  const reasons = [
    rightDeg !== 0 && t(rightDeg > 0 ? 'miss.right' : 'miss.left', formatGap(rightDeg)),
    upDeg !== 0 && t(upDeg > 0 ? 'miss.high' : 'miss.low', formatGap(upDeg)),
    pass.moon &&
      miss.phaseGap !== 0 &&
      t('miss.phase', { percent: format.percent(100 * pass.moon.litFraction) }),
    miss.hasWrongTrend && t('miss.trend'),
    miss.hasWrongLight && t('miss.light', { light: t(`light.${pass.light}`) }),
  ].filter((reason) => typeof reason === 'string');
  const relaxedSearch = { ...search, query: relaxQuery(search.query, miss) };

  return (
    <Card accent="amber" className="gap-3 p-4">
      <SectionHeader title={t('miss.title')} />
      <View className="flex-row items-center gap-3">
        <PassThumbnail state={pass} />
        <View className="flex-1">
          <Text variant="rowTitle">{format.date(pass.bestMs, 'full')}</Text>
          <Text variant="label" weight="medium" mono tone="quiet">
            {joinFacts(
              format.time(pass.bestMs),
              format.azimuth(pass.position.azimuthDeg, 1),
              format.degrees(pass.position.elevationDeg, 1),
            )}
          </Text>
        </View>
      </View>
      {reasons.map((reason) => (
        <Text key={reason}>{reason}</Text>
      ))}
      <Button
        glyph={Expand}
        label={t('miss.relax')}
        onPress={() => router.replace(getAlignmentResultsLink(relaxedSearch, pass.bestMs))}
      />
    </Card>
  );
}

export function NoResults({ search, miss }: { search: AlignmentSearch; miss: NearestMiss | null }) {
  const { t } = useTranslation('alignment');
  const editSearch = () =>
    router.canGoBack() ? router.back() : router.replace(getAlignmentFormLink(search));
  return (
    <>
      <EmptyCard
        glyph={SearchX}
        accent="amber"
        title={t('results.emptyTitle')}
        text={t(miss ? 'results.emptyText' : 'results.neverRises')}
      />
      {miss && <NearestMissCard search={search} miss={miss} />}
      <Button kind="outlined" label={t('results.editSearch')} onPress={editSearch} />
    </>
  );
}
