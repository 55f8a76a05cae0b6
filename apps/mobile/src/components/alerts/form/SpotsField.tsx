import { MAX_ALERT_SPOT_COUNT } from '@fellglow/core/alerts/rules';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createListEntry, filterEntries, sortEntries } from '@/components/spots/list/listQuery';
import { AddSpotButton } from '@/components/spots/list/SpotList';
import { SPOT_GLYPHS } from '@/components/spots/spotGlyphs';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Spot } from '@/db/schema/spots';
import { useOrigin } from '@/hooks/useOrigin';
import { toggleItem } from '@/utils/toggleItem';
import { SelectionField } from './SelectionField';

/** Beyond this count, only selected spots have a chip, and the others are found by search. */
const MAX_UNFILTERED_CHIP_COUNT = 16;

interface SpotsFieldProps {
  spots: Spot[];
  spotIds: string[];
  error?: string;
  onChange(spotIds: string[]): void;
}

export function NoSpotsCard() {
  const { t } = useTranslation('alerts');
  return (
    <Card accent="amber" className="flex-row items-center gap-3 p-3.5">
      <Text className="flex-1">{t('form.noSpots')}</Text>
      <AddSpotButton />
    </Card>
  );
}

export function SpotsField({ spots, spotIds, error, onChange }: SpotsFieldProps) {
  const { t } = useTranslation(['alerts', 'spots']);
  const origin = useOrigin();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(() => {
    const unsorted = spots.map((spot) =>
      createListEntry(spot, { name: spot.name, otherTexts: [], position: spot }),
    );
    return sortEntries(unsorted, origin ? 'nearest' : 'name', origin);
  }, [spots, origin]);
  const matches = useMemo(() => filterEntries(entries, deferredQuery), [entries, deferredQuery]);

  const selectedIds = new Set(spotIds);
  const shownSpots = matches.filter(
    ({ id }, index) => index < MAX_UNFILTERED_CHIP_COUNT || selectedIds.has(id),
  );
  const hiddenCount = matches.length - shownSpots.length;
  const extendedIds = [...new Set([...spotIds, ...matches.map(({ id }) => id)])].slice(
    0,
    MAX_ALERT_SPOT_COUNT,
  );

  function getHint(): string | undefined {
    if (matches.length === 0) return t('spots:list.noMatch');
    if (spotIds.length >= MAX_ALERT_SPOT_COUNT)
      return t('invalid.tooManySpots', { max: MAX_ALERT_SPOT_COUNT });
    return hiddenCount > 0 ? t('form.hiddenSpots', { total: hiddenCount }) : undefined;
  }

  return (
    <SelectionField
      label={t('form.spots')}
      hint={getHint()}
      error={error}
      selectedCount={spotIds.length}
      isComplete={extendedIds.length <= spotIds.length}
      onSelectAll={() => onChange(extendedIds)}
      onClear={() => onChange([])}
    >
      {spots.length > MAX_UNFILTERED_CHIP_COUNT && (
        <TextField
          role="searchbox"
          label={t('spots:list.search')}
          hideLabel
          placeholder={t('spots:list.search')}
          glyph={Search}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View role="group" aria-label={t('form.spots')} className="flex-row flex-wrap gap-x-2">
        {shownSpots.map(({ id, name, type }) => (
          <Chip
            key={id}
            label={name}
            glyph={SPOT_GLYPHS[type]}
            selected={selectedIds.has(id)}
            onPress={() => onChange(toggleItem(spotIds, id))}
          />
        ))}
      </View>
    </SelectionField>
  );
}
