import { MIN_CONFIDENCE_RANGE } from '@fellglow/core/alerts/rules';
import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteAlert, useSaveAlert } from '@/alerts/useAlerts';
import { useNotificationPermission } from '@/alerts/useNotificationPermission';
import { ConditionChips } from '@/components/shared/ConditionChips';
import { LabelledSlider } from '@/components/shared/LabelledSlider';
import { OriginField } from '@/components/shared/OriginField';
import { RadiusField } from '@/components/shared/RadiusField';
import { EditorScreen } from '@/components/spots/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Field, FormTextField } from '@/components/ui/Field';
import type { Alert, AlertDraft } from '@/db/schema/alerts';
import type { Spot } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { useOrigin } from '@/hooks/useOrigin';
import { showToast } from '@/store/toast';
import { PermissionBanner } from '../PermissionBanner';
import { createAlertSchema, getDefaultAlertName } from './alertForm';
import { PreviewSection } from './PreviewSection';
import { SelectionField } from './SelectionField';
import { NoSpotsCard, SpotsField } from './SpotsField';
import { useAlertPreview } from './useAlertPreview';

const CONFIDENCE_STEP = 5;
const MAX_NAME_LENGTH = 80;

interface AlertEditorProps {
  /** Null creates an alert. */
  alert: Alert | null;
  defaultValues: AlertDraft;
  spots: Spot[];
}

/** The field's own message may be scrolled out of view. */
function showFirstError(errors: FieldErrors<AlertDraft>): void {
  const message = Object.values(errors)[0]?.message;
  if (message) showToast({ kind: 'notice', message });
}

export function AlertEditor({ alert, defaultValues, spots }: AlertEditorProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const format = useFormat();
  const hasOrigin = useOrigin() !== null;
  const { permission, requestPermission } = useNotificationPermission();
  const saveAlert = useSaveAlert(alert?.id);
  const deleteAlert = useDeleteAlert();

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createAlertSchema(hasOrigin)),
    defaultValues,
  });
  const { errors, isDirty } = formState;
  const { value: conditions, onChange: setConditions } = useController({
    control,
    name: 'conditions',
  }).field;
  const { value: spotIds, onChange: setSpotIds } = useController({
    control,
    name: 'spotIds',
  }).field;
  const { value: minConfidence, onChange: setMinConfidence } = useController({
    control,
    name: 'minConfidence',
  }).field;
  const { value: radiusKm, onChange: setRadiusKm } = useController({
    control,
    name: 'radiusKm',
  }).field;
  const preview = useAlertPreview({ conditions, spotIds, minConfidence, radiusKm }, spots);

  // Selects a first spot that was added from this form.
  const soleSpotId = !alert && spots.length === 1 ? spots[0].id : null;
  useEffect(() => {
    if (soleSpotId !== null) setValue('spotIds', [soleSpotId], { shouldValidate: true });
  }, [soleSpotId, setValue]);

  function submitForm(draft: AlertDraft): void {
    saveAlert.mutate(draft, {
      onSuccess() {
        showToast({ kind: 'success', message: t('saved', { name: draft.name }) });
        if (permission === 'undetermined') requestPermission();
      },
    });
  }

  return (
    <EditorScreen
      title={t(alert ? 'form.title' : 'form.newTitle')}
      subtitle={preview.summary}
      isDirty={isDirty}
      mutations={[saveAlert, deleteAlert]}
      deleteAction={alert && { label: t('form.delete'), onPress: () => deleteAlert.mutate(alert) }}
      onSave={handleSubmit(submitForm, showFirstError)}
    >
      <PermissionBanner hasAlerts={false} />
      {spots.length === 0 && <NoSpotsCard />}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={getDefaultAlertName(conditions)}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <SelectionField
        label={t('common:tabs.conditions')}
        error={errors.conditions?.message}
        selectedCount={conditions.length}
        isComplete={conditions.length === CONDITION_IDS.length}
        onSelectAll={() => setConditions([...CONDITION_IDS])}
        onClear={() => setConditions([])}
      >
        <ConditionChips value={conditions} onChange={setConditions} />
      </SelectionField>
      {spots.length > 0 && (
        <SpotsField
          spots={spots}
          spotIds={spotIds}
          error={errors.spotIds?.message}
          onChange={setSpotIds}
        />
      )}
      <Card className="gap-4 p-3.5">
        <Field hideLabel label={t('form.minConfidence')} hint={t('form.minConfidenceHint')}>
          <LabelledSlider
            label={t('form.minConfidence')}
            value={minConfidence}
            valueText={format.percent(minConfidence)}
            {...MIN_CONFIDENCE_RANGE}
            step={CONFIDENCE_STEP}
            accent="green"
            onChange={setMinConfidence}
          />
        </Field>
        <RadiusField radiusKm={radiusKm} onChange={setRadiusKm} />
        {radiusKm !== null && (
          <OriginField error={hasOrigin ? undefined : errors.radiusKm?.message} />
        )}
      </Card>
      <PreviewSection {...preview} />
    </EditorScreen>
  );
}
