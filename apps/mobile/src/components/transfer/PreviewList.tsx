import type { AxisOrder } from '@fellglow/core/waypoints/csvLayout';
import type { ImportPreview } from '@fellglow/core/waypoints/previewImport';
import type { SkippedEntry, Waypoint } from '@fellglow/core/waypoints/waypoint';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePlaceName } from '@/hooks/usePlaceName';
import { CATEGORIES, CountTiles, type Category } from './CountTiles';
import { SkippedRow, WaypointRow } from './PreviewRows';

const AXIS_ORDERS: AxisOrder[] = ['latLon', 'lonLat'];

interface AxisOrderProps {
  axisOrder: AxisOrder;
  onAxisOrderChange(axisOrder: AxisOrder): void;
}

function AxisOrderChoice({
  firstPoint,
  axisOrder,
  onAxisOrderChange,
}: AxisOrderProps & { firstPoint: Waypoint }) {
  const { t } = useTranslation('transfer');
  const place = usePlaceName({ ...firstPoint, name: null });
  return (
    <>
      <Notice title={t('axisOrder.title')} text={t('axisOrder.text', { place })} />
      <Segmented
        label={t('axisOrder.title')}
        choices={AXIS_ORDERS.map((value) => ({ value, label: t(`axisOrder.${value}`) }))}
        value={axisOrder}
        onChange={onAxisOrderChange}
      />
    </>
  );
}

function NothingToAddNotice({ preview: { existing, skipped } }: { preview: ImportPreview }) {
  const { t } = useTranslation('transfer');
  if (existing.length > 0) return <Notice accent="blue" text={t('preview.nothingNew')} />;
  const count = skipped.filter(({ reason }) => reason === 'line').length;
  const title = count > 0 ? t('preview.onlyLines', { count }) : t('preview.noPoints');
  return <Notice title={title} text={t('preview.noPointsHint')} />;
}

export function PreviewList({
  preview,
  ...axisOrderProps
}: AxisOrderProps & { preview: ImportPreview }) {
  const { t } = useTranslation('transfer');
  const [category, setCategory] = useState<Category>(
    CATEGORIES.find(({ id }) => preview[id].length > 0)?.id ?? 'added',
  );
  const firstPoint = preview.added.at(0) ?? preview.existing.at(0);

  const header = (
    <View className="gap-3 px-4 pb-1 pt-4">
      {preview.isAxisOrderAmbiguous && firstPoint && (
        <AxisOrderChoice firstPoint={firstPoint} {...axisOrderProps} />
      )}
      <CountTiles preview={preview} value={category} onChange={setCategory} />
      {preview.added.length === 0 && <NothingToAddNotice preview={preview} />}
    </View>
  );

  return (
    <FlashList<Waypoint | SkippedEntry>
      data={preview[category]}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text tone="quiet" className="p-6 text-center">
          {t('preview.none')}
        </Text>
      }
      renderItem={({ item }) =>
        'reason' in item ? (
          <SkippedRow entry={item} />
        ) : (
          <WaypointRow waypoint={item} accent={category === 'added' ? 'green' : 'blue'} />
        )
      }
    />
  );
}
