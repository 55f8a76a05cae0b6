import type { Place } from '@fellglow/core/geo/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/components/places/PlacePicker';
import { IconButton } from '@/components/ui/IconButton';
import { useChangeRoutePlace } from '@/hooks/usePlace';

interface PlaceButtonProps extends Pick<ComponentProps<typeof IconButton>, 'kind' | 'className'> {
  place: Place;
  /** Called after the route has changed. */
  onPick?(place: Place): void;
}

/** Opens the place picker and moves the screen to the chosen place. */
export function PlaceButton({ place, onPick, ...buttonProps }: PlaceButtonProps) {
  const { t } = useTranslation();
  const changePlace = useChangeRoutePlace();
  const [isPicking, setPicking] = useState(false);

  function handlePick(pickedPlace: Place) {
    setPicking(false);
    changePlace(pickedPlace);
    onPick?.(pickedPlace);
  }

  return (
    <>
      <IconButton
        glyph={MapPin}
        label={t('noPlace.choose')}
        onPress={() => setPicking(true)}
        {...buttonProps}
      />
      {isPicking && (
        <PlacePicker
          title={t('noPlace.choose')}
          near={place}
          onPick={handlePick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
