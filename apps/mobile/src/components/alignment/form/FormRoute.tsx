import type { Place } from '@fellglow/core/geo/place';
import { localDateOf } from '@fellglow/core/time/zoned';
import { useTranslation } from 'react-i18next';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { useFormat } from '@/hooks/useFormat';
import { useSpot } from '@/hooks/useSpots';
import { useServices } from '@/runtime/context';
import { parseAlignmentSearch } from '@/utils/shotParams';
import { useRouteSearch } from '../useRouteSearch';
import { AlignmentForm } from './AlignmentForm';
import { createDefaultValues, createSearchValues } from './initialValues';

function PlaceForm({ place }: { place: Place }) {
  const { clock } = useServices();
  const format = useFormat();
  const { data: spot, isPending } = useSpot(place);
  if (isPending) return null;
  const today = localDateOf(clock.nowMs(), place.zone);
  return (
    <AlignmentForm
      initialValues={createDefaultValues(place, spot?.subjectName ?? null, today, format)}
    />
  );
}

/** Opens the form with the route's search, or else with defaults for the route's place. */
export function FormRoute() {
  const { t } = useTranslation('alignment');
  const format = useFormat();
  const { search, searchKey, focusTimeMs } = useRouteSearch(parseAlignmentSearch);
  if (search) {
    return (
      <AlignmentForm
        key={searchKey}
        initialValues={createSearchValues(search, format)}
        focusTimeMs={focusTimeMs}
      />
    );
  }
  return (
    <PlaceRoute title={t('title')}>
      {(place) => <PlaceForm key={searchKey} place={place} />}
    </PlaceRoute>
  );
}
