import type { Place } from '@fellglow/core/geo/place';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import type { Spot, SpotDraft } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { useGroundHeight } from '@/hooks/useGroundHeight';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useDeleteSpot, useSaveSpot } from '@/hooks/useSpotMutations';
import { useSpot } from '@/hooks/useSpots';
import { useSurroundings } from '@/hooks/useSurroundings';
import { showToast } from '@/store/toast';
import { EditorScreen } from '../EditorScreen';
import { parsePoiParams } from '../poiParams';
import { LocationFields } from './LocationFields';
import { NameFields } from './NameFields';
import { createSpotDraft, createSpotForm } from './spotForm';
import { SubjectFields } from './SubjectFields';
import { ViewAzimuthField } from './ViewAzimuthField';

function SpotEditor({ place, spot }: { place: Place; spot: Spot | null }) {
  const { t } = useTranslation(['spots', 'common']);
  const format = useFormat();
  const poi = parsePoiParams(useLocalSearchParams());
  const [{ schema, defaultValues }] = useState(() =>
    createSpotForm(spot ?? createSpotDraft(place, poi), format),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const position = useWatch({ control: form.control, name: 'position' });
  const terrainHeightM = useGroundHeight(position);
  const isMoved = position.lat !== place.lat || position.lon !== place.lon;
  const { relief } = useSurroundings(isMoved ? position : place).surroundings;
  const placeName = usePlaceName({ ...position, name: null });
  const saveSpot = useSaveSpot();
  const deleteSpot = useDeleteSpot();

  function submitForm(draft: SpotDraft) {
    saveSpot.mutate(
      { ...draft, elevationM: draft.elevationM ?? terrainHeightM },
      { onSuccess: ({ name }) => showToast({ kind: 'success', message: t('saved', { name }) }) },
    );
  }

  return (
    <EditorScreen
      title={t(spot ? 'edit.title' : 'edit.newTitle')}
      subtitle={placeName}
      isDirty={form.formState.isDirty}
      mutations={[saveSpot, deleteSpot]}
      deleteAction={spot && { label: t('action.delete'), onPress: () => deleteSpot.mutate(spot) }}
      onSave={form.handleSubmit(submitForm)}
    >
      <FormProvider {...form}>
        <NameFields />
        <ViewAzimuthField horizonDeg={relief?.horizonDeg} />
        <SubjectFields />
        <LocationFields terrainHeightM={terrainHeightM} />
      </FormProvider>
    </EditorScreen>
  );
}

/** Edits the spot saved at `place`, or creates one there. */
export function SpotEditScreen({ place }: { place: Place }) {
  const { t } = useTranslation('spots');
  // Saving or deleting changes `place`, which must not remount the editor before it has closed.
  const [initialPlace] = useState(place);
  const { data: spot, error } = useSpot(initialPlace);
  if (error) throw error;
  if (spot !== undefined) return <SpotEditor place={initialPlace} spot={spot} />;
  return (
    <Screen header={<ScreenHeader title={t(place.spotId ? 'edit.title' : 'edit.newTitle')} />}>
      <Skeleton>
        <Bone className="h-16" />
        <Bone className="h-24" />
        <Bone className="h-96" />
      </Skeleton>
    </Screen>
  );
}
