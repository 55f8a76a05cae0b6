import type { Absence } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConditionIcon } from '@/components/art/ConditionIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';

/** Reasons that the next forecast can change come first. */
const REASON_ORDER: Absence['reason'][] = ['unlikely', 'unavailable', 'impossible'];

function AbsenceRow({ place, absence }: { place: Place; absence: Absence }) {
  const texts = usePredictionTexts(place.zone);
  const name = texts.getName(absence.condition);
  const reason = texts.getAbsenceReason(absence);
  return (
    <Touchable
      testID="absence"
      label={joinFacts(name, reason)}
      onPress={() => router.push(links.conditionDetail(place, absence.condition))}
      className="flex-row items-center gap-3 px-3.5 py-1.5"
    >
      <ConditionIcon condition={absence.condition} size={36} muted />
      <View className="flex-1">
        <Text weight="semibold">{name}</Text>
        <Text variant="meta" tone={absence.reason === 'unavailable' ? 'amber' : 'quiet'}>
          {reason}
        </Text>
      </View>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

/** "Not expected": each condition without a badge, and why. */
export function AbsenceList({ place, absences }: { place: Place; absences: Absence[] }) {
  const { t } = useTranslation('conditions');
  const texts = usePredictionTexts(place.zone);
  const [isExpanded, setExpanded] = useState(false);
  if (absences.length === 0) return null;

  const sorted = REASON_ORDER.flatMap((reason) =>
    absences.filter((absence) => absence.reason === reason),
  );
  const firstName = texts.getName(sorted[0].condition);
  return (
    <View className={`rounded-xl border border-dashed border-inactive ${isExpanded ? 'pb-2' : ''}`}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        className="flex-row items-center gap-2 px-3.5"
      >
        <Text weight="semibold">{t('absent.title')}</Text>
        <Text variant="meta" tone="quiet" numberOfLines={1} className="flex-1">
          {sorted.length > 1
            ? t('absent.more', { name: firstName, others: sorted.length - 1 })
            : firstName}
        </Text>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded &&
        sorted.map((absence) => (
          <AbsenceRow key={absence.condition} place={place} absence={absence} />
        ))}
    </View>
  );
}
