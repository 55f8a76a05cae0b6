import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/Card';
import type { JudgedEntry } from '@/history/queries';
import { useFormat } from '@/hooks/useFormat';
import type { HistoryItem, RowPosition } from './historyItems';
import { HitRateCard } from './HitRateCard';
import { JudgedRow } from './JudgedRow';
import { TotalTiles } from './TotalTiles';
import { UnjudgedRow } from './UnjudgedRow';

/** One row's part of a card, since a virtualised list cannot wrap several rows in one view. */
function CardSlice({ isFirst, isLast, children }: RowPosition & { children: ReactNode }) {
  return (
    <View className={isLast ? 'pb-4' : ''}>
      <View
        className={`border-x border-outline bg-card ${isFirst ? 'rounded-t-xl border-t pt-1' : ''} ${
          isLast ? 'rounded-b-xl border-b pb-1' : ''
        }`}
      >
        {children}
      </View>
    </View>
  );
}

interface HistoryListItemProps {
  item: HistoryItem;
  onEdit(entry: JudgedEntry): void;
}

export function HistoryListItem({ item, onEdit }: HistoryListItemProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  switch (item.type) {
    case 'totals':
      return (
        <View className="pb-4">
          <TotalTiles hitRate={item.hitRate} />
        </View>
      );
    case 'unjudgedHeading':
      return <SectionHeader title={t('toJudge')} aside={t('retention')} className="pb-2" />;
    case 'unjudged':
      return (
        <CardSlice {...item.position}>
          <UnjudgedRow prediction={item.prediction} hasBegun={item.hasBegun} />
        </CardSlice>
      );
    case 'hitRates':
      return (
        <View className="pb-4">
          <HitRateCard hitRates={item.hitRates} />
        </View>
      );
    case 'monthHeading':
      return (
        <SectionHeader
          title={format.date(item.date, 'monthYear')}
          aside={item.isLatest ? t('editHint') : undefined}
          className="pb-2"
        />
      );
    case 'judged':
      return (
        <CardSlice {...item.position}>
          <JudgedRow entry={item.entry} onPress={() => onEdit(item.entry)} />
        </CardSlice>
      );
  }
}
