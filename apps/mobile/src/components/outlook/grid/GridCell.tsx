import type { ConditionId } from '@fellglow/core/conditions/ids';
import { getPeriodKey, type Period } from '@fellglow/core/outlook/periods';
import type { Verdict } from '@fellglow/core/outlook/rating';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONDITION_GLYPHS } from '@/components/art/conditionGlyphs';
import { ConditionIcon } from '@/components/art/ConditionIcon';
import { Icon } from '@/components/ui/Icon';

const MARK_SIZE = 24;

/** The verdicts differ in shape as well as colour: a filled tile, an outline, a dot and a dashed ring. */
export function VerdictMark({ verdict, condition }: { verdict: Verdict; condition?: ConditionId }) {
  if (verdict === 'unknown')
    return <View className="h-3.5 w-3.5 rounded-full border border-dashed border-quiet" />;
  if (verdict === 'skip' || !condition)
    return <View className="h-1.5 w-1.5 rounded-full bg-inactive" />;
  if (verdict === 'go') return <ConditionIcon condition={condition} size={MARK_SIZE} />;
  return (
    <View className="h-[22px] w-[22px] items-center justify-center rounded-full border border-amber-line">
      <Icon glyph={CONDITION_GLYPHS[condition]} size={13} tone="amber" />
    </View>
  );
}

interface PeriodColumnsProps {
  periods: Period[];
  renderCell(period: Period, index: number): ReactNode;
}

/** One equal column for each period, with the nights shaded to separate the days. */
export function PeriodColumns({ periods, renderCell }: PeriodColumnsProps) {
  return (
    <View aria-hidden className="flex-row">
      {periods.map((period, index) => (
        <View
          key={getPeriodKey(period)}
          className={`h-[30px] flex-1 items-center justify-center rounded-md ${period.kind === 'night' ? 'bg-well' : ''}`}
        >
          {renderCell(period, index)}
        </View>
      ))}
    </View>
  );
}
