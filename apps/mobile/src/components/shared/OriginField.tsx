import type { Place } from '@fellglow/core/geo/place';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Segmented } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Settings } from '@/db/schema/settings';
import { useFormat } from '@/hooks/useFormat';
import { useLocate } from '@/hooks/useLocate';
import { useNowMs } from '@/hooks/useNow';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

function HomeHint({ home }: { home: Place }) {
  const { t } = useTranslation('outlook');
  const name = usePlaceName(home);
  return (
    <Text variant="meta" tone="quiet">
      {t('origin.homeHint', { name })}
    </Text>
  );
}

function PositionHint({ position }: { position: NonNullable<Settings['lastPosition']> }) {
  const { t } = useTranslation('outlook');
  const format = useFormat();
  const nowMs = useNowMs();
  const name = usePlaceName({ ...position, name: null });
  return (
    <Text variant="meta" tone="quiet">
      {t('origin.positionHint', { name, ago: format.ago(position.seenAtMs, nowMs) })}
    </Text>
  );
}

/** Chooses where distances are measured from. Outlook and all alerts share the choice. */
export function OriginField({ error }: { error?: string }) {
  const { t } = useTranslation('outlook');
  const home = useSetting('home');
  const lastPosition = useSetting('lastPosition');
  const updateSettings = useUpdateSettings();
  const { locate } = useLocate();
  const [isPickerOpen, setPickerOpen] = useState(false);

  async function selectPosition(): Promise<void> {
    const position = (await locate()) ?? lastPosition;
    if (position) updateSettings({ home: null });
  }

  function selectHome(place: Place): void {
    setPickerOpen(false);
    updateSettings({ home: place });
  }

  return (
    <Field label={t('origin.label')} error={error}>
      <Segmented
        label={t('origin.label')}
        choices={[
          { value: 'position', label: t('origin.position'), glyph: LocateFixed },
          { value: 'home', label: t('origin.home'), glyph: House },
        ]}
        value={home ? 'home' : lastPosition && 'position'}
        onChange={(value) => (value === 'home' ? setPickerOpen(true) : selectPosition())}
      />
      {home ? <HomeHint home={home} /> : lastPosition && <PositionHint position={lastPosition} />}
      {isPickerOpen && (
        <PlacePicker
          title={t('origin.chooseHome')}
          near={home}
          onPick={selectHome}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Field>
  );
}
