import type { LatLon } from '@fellglow/core/geo/place';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { formatZoneName } from '../zoneName';
import { listNearbyZones, searchZones } from './zoneSearch';

interface ZoneRowProps {
  zone: string;
  isSelected: boolean;
  onPress(): void;
}

function ZoneRow({ zone, isSelected, onPress }: ZoneRowProps) {
  const localTime = useFormat(zone).time(useNowMs());
  return (
    <Row
      glyph={isSelected ? Check : Clock}
      tone={isSelected ? 'green' : undefined}
      label={formatZoneName(zone)}
      value={localTime}
      onPress={onPress}
    />
  );
}

interface ZonePickerProps {
  position: LatLon;
  value: string;
  onPick(zone: string): void;
  onClose(): void;
}

export function ZonePicker({ position, value, onPick, onClose }: ZonePickerProps) {
  const { t } = useTranslation('spots');
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const zones = isSearching
    ? searchZones(query)
    : [...new Set([value, ...listNearbyZones(position)])];

  return (
    <FormSheet title={t('zone.title')} subtitle={t('zone.hint')} onClose={onClose}>
      <TextField
        role="searchbox"
        label={t('zone.search')}
        hideLabel
        placeholder={t('zone.search')}
        glyph={Search}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {zones.length === 0 ? (
        <Notice text={t('zone.noMatch')} />
      ) : (
        <RowGroup title={isSearching ? undefined : t('zone.suggested')}>
          {zones.map((zone) => (
            <ZoneRow
              key={zone}
              zone={zone}
              isSelected={zone === value}
              onPress={() => onPick(zone)}
            />
          ))}
        </RowGroup>
      )}
    </FormSheet>
  );
}
