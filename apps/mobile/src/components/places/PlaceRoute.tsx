import type { Place } from '@fellglow/core/geo/place';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { RowBones, Skeleton } from '@/components/ui/Loading';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useLocate } from '@/hooks/useLocate';
import { useChangeRoutePlace, useRoutePlace } from '@/hooks/usePlace';
import { PlacePicker } from './PlacePicker';

function NoPlaceCard() {
  const { t } = useTranslation();
  const { locate, isLocating } = useLocate();
  const changePlace = useChangeRoutePlace();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <EmptyCard
        glyph={MapPin}
        title={t('noPlace.title')}
        text={t('noPlace.text')}
        actions={[
          { label: t('noPlace.choose'), glyph: Search, onPress: () => setPicking(true) },
          {
            label: t('position.use'),
            glyph: LocateFixed,
            busy: isLocating,
            onPress: () => locate().then((place) => place && changePlace(place)),
          },
        ]}
      />
      {isPicking && (
        <PlacePicker
          title={t('noPlace.choose')}
          onPick={changePlace}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

interface PlaceRouteProps {
  title: string;
  inTabs?: boolean;
  children(place: Place): ReactNode;
}

/** Gives a screen its route's place, and asks for one when there is none. */
export function PlaceRoute({ title, inTabs, children }: PlaceRouteProps) {
  const place = useRoutePlace();
  if (place) return children(place);
  return (
    <Screen inTabs={inTabs} header={<ScreenHeader title={title} inTabs={inTabs} />}>
      {place === null ? (
        <NoPlaceCard />
      ) : (
        <Skeleton>
          <RowBones />
        </Skeleton>
      )}
    </Screen>
  );
}
