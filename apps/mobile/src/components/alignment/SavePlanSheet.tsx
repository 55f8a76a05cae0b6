import type { Shot } from '@fellglow/core/alignment/shot';
import type { Orbit } from '@fellglow/core/diorama/orbit';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createNameField, optionalTextField } from '@/components/spots/formFields';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { createPlanDraft } from '@/db/planShot';
import { useFormat } from '@/hooks/useFormat';
import { useSavePlan } from '@/hooks/usePlans';
import { joinFacts } from '@/i18n/formatter';
import { showToast } from '@/store/toast';
import { links } from '@/utils/links';

interface SavePlanSheetProps {
  shot: Shot;
  /** With it, the plan reopens in this orbit view instead of through the lens. */
  orbit?: Orbit | null;
  defaultName: string;
  onClose(): void;
}

export function SavePlanSheet({ shot, orbit = null, defaultName, onClose }: SavePlanSheetProps) {
  const { t } = useTranslation(['alignment', 'common']);
  const format = useFormat(shot.photographer.zone);
  const savePlan = useSavePlan();
  const [isDiscarding, setDiscarding] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: defaultName, note: '' },
    resolver: zodResolver(z.object({ name: createNameField(), note: optionalTextField })),
  });

  function confirmSaved(): void {
    onClose();
    const action = { label: t('plan.show'), onPress: () => router.navigate(links.spots('plans')) };
    showToast({ kind: 'success', message: t('plan.saved'), action });
  }

  const submit = handleSubmit((text) =>
    savePlan.mutate(createPlanDraft(shot, { ...text, orbit }), { onSuccess: confirmSaved }),
  );

  return (
    <FormSheet
      title={t('plan.save')}
      subtitle={joinFacts(
        format.date(shot.timeMs, 'full'),
        format.timeWithSeconds(shot.timeMs),
        format.focalLength(shot.camera.focalMm),
      )}
      onClose={formState.isDirty ? () => setDiscarding(true) : onClose}
      footer={
        <Button
          glyph={Bookmark}
          label={t('common:save')}
          busy={savePlan.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField control={control} name="name" label={t('plan.name')} />
      <FormTextField control={control} name="note" label={t('plan.note')} multiline />
      {isDiscarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
    </FormSheet>
  );
}
