import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { FormTextField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { placeOfPlan } from '@/db/plans';
import type { Plan } from '@/db/schema/plans';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useDeletePlan, usePlan, useUpdatePlan } from '@/hooks/usePlans';
import { joinFacts } from '@/i18n/formatter';
import { EditorScreen } from '../EditorScreen';
import { formatZoneName } from '../zoneName';
import { createPlanForm } from './planForm';

function PlanEditor({ plan }: { plan: Plan }) {
  const { t } = useTranslation('spots');
  const format = useFormat(plan.zone);
  const placeName = usePlaceName(placeOfPlan(plan));
  const [{ schema, defaultValues }] = useState(() => createPlanForm(plan, format));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const { field: date } = useController({ control, name: 'date' });
  const updatePlan = useUpdatePlan();
  const deletePlan = useDeletePlan();

  return (
    <EditorScreen
      title={t('plans.edit')}
      subtitle={joinFacts(placeName, plan.subjectName)}
      isDirty={formState.isDirty}
      mutations={[updatePlan, deletePlan]}
      deleteAction={{ label: t('plans.delete'), onPress: () => deletePlan.mutate(plan) }}
      onSave={handleSubmit((changes) => updatePlan.mutate(changes))}
    >
      <FormTextField control={control} name="name" label={t('edit.name')} returnKeyType="done" />
      <DateField label={t('plans.date')} value={date.value} onChange={date.onChange} />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="time"
          label={t('plans.time')}
          hint={formatZoneName(plan.zone)}
          keyboardType="numbers-and-punctuation"
          mono
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="focalMm"
          label={t('plans.focalLength')}
          suffix="mm"
          keyboardType="decimal-pad"
          mono
          className="flex-1"
        />
      </View>
      <FormTextField control={control} name="note" label={t('edit.note')} multiline />
      <Notice accent="blue" text={t('plans.viewHint')} />
    </EditorScreen>
  );
}

export function PlanEditScreen() {
  const { t } = useTranslation('spots');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { data, isFetching, error } = usePlan(id);
  // Keeps the editor mounted after a delete, until it has navigated back.
  const [plan, setPlan] = useState<Plan | null>(null);
  if (data && !isFetching && !plan) setPlan(data);

  if (plan) return <PlanEditor plan={plan} />;
  if (error) throw error;
  return (
    <Screen header={<ScreenHeader title={t('plans.edit')} />}>
      {!isFetching && (
        <EmptyCard glyph={CameraOff} title={t('plans.missing')} text={t('plans.missingHint')} />
      )}
    </Screen>
  );
}
