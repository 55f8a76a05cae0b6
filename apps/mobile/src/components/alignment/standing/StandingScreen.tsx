import { findLinePoint, type StandingLine } from '@fellglow/core/alignment/standingLine';
import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import { FlashList } from '@shopify/flash-list';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { LineRow } from './LineRow';
import { PointActions } from './PointActions';
import { PointControls } from './PointControls';
import { StandingMap } from './StandingMap';

interface StandingScreenProps {
  search: StandingSearch;
  /** At least one. */
  lines: StandingLine[];
  terrain: Terrain | null;
  header: ReactElement;
  listFooter: ReactElement;
  onEndReached(): void;
}

interface Selection {
  lineIndex: number;
  /** Null selects the line's suggested point. */
  distanceM: number | null;
}

export function StandingScreen({
  search,
  lines,
  terrain,
  header,
  listFooter,
  onEndReached,
}: StandingScreenProps) {
  const { t } = useTranslation('alignment');
  const [{ lineIndex, distanceM }, setSelection] = useState<Selection>({
    lineIndex: 0,
    distanceM: null,
  });
  const line = lines[lineIndex];
  const point =
    distanceM === null ? line.suggestedPoint : findLinePoint(search, line, terrain, distanceM);

  return (
    <Screen scrolls={false} header={header} footer={<PointActions search={search} point={point} />}>
      <Card contours="none" frameClassName="mx-4 h-[58%] min-h-[290px]" className="">
        <StandingMap
          search={search}
          lines={lines}
          terrain={terrain}
          selectedIndex={lineIndex}
          photographer={point.photographer}
          onPick={(index, pickedM) => setSelection({ lineIndex: index, distanceM: pickedM })}
        />
        <PointControls
          {...{ search, line, point }}
          onDistanceChange={(pickedM) => setSelection({ lineIndex, distanceM: pickedM })}
        />
      </Card>
      <View role="radiogroup" aria-label={t('standing.passes')} className="mt-2.5 flex-1">
        <FlashList
          data={lines}
          keyExtractor={({ pass }) => String(pass.startMs)}
          contentContainerStyle={{ paddingHorizontal: 16 }}
          onEndReached={onEndReached}
          ListHeaderComponent={
            terrain ? null : (
              <View className="mb-1.5">
                <Notice glyph={Mountain} text={t('standing.noTerrain')} />
              </View>
            )
          }
          ListFooterComponent={listFooter}
          renderItem={({ item, index }) => (
            <LineRow
              search={search}
              line={item}
              isSelected={index === lineIndex}
              onPress={() => setSelection({ lineIndex: index, distanceM: null })}
            />
          )}
        />
      </View>
    </Screen>
  );
}
