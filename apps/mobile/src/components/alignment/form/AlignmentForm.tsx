import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { localDateOf } from '@fellglow/core/time/zoned';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FindWithAiCard } from '@/components/ask/find/FindWithAiCard';
import { Button } from '@/components/ui/Button';
import { ChoiceTiles, Segmented } from '@/components/ui/Choices';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/runtime/context';
import { hideToast, showToast } from '@/store/toast';
import { getAlignmentResultsLink, getStandingLinesLink } from '@/utils/shotParams';
import { RangeFields, StandingFields } from './AimFields';
import { DateFields } from './DateFields';
import { MoonFields } from './MoonFields';
import { ReviewMark } from './ReviewMark';
import { createAlignmentSchema, type AlignmentFormOutput } from './schema';
import { SightCard } from './SightCard';
import { useIsGroundPending } from './useGroundLookup';
import { FORM_MODES, type AlignmentFormValues } from './values';

interface AlignmentFormProps {
  initialValues: AlignmentFormValues;
  /** The results open on the pass nearest to this time. */
  focusTimeMs?: number;
}

/** A list that starts today opens on the next pass, not on one that is over. */
function skipElapsedToday(search: StandingSearch, nowMs: number): StandingSearch {
  if (search.query.dateFrom !== localDateOf(nowMs, search.subject.zone)) return search;
  return { ...search, query: { ...search.query, pageStartMs: nowMs } };
}

export function AlignmentForm({ initialValues, focusTimeMs }: AlignmentFormProps) {
  const { t } = useTranslation('alignment');
  const { t: tCommon } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createAlignmentSchema({ t, format })),
  });
  const [mode, body, followsSubject] = useWatch({
    control: form.control,
    name: ['mode', 'body', 'followsSubject'],
  });
  const isGroundPending = useIsGroundPending();

  function openResults(output: AlignmentFormOutput): void {
    Keyboard.dismiss();
    hideToast();
    router.push(
      output.mode === 'standing'
        ? getStandingLinesLink(skipElapsedToday(output.search, clock.nowMs()))
        : getAlignmentResultsLink(output.search, focusTimeMs),
    );
  }

  const reportErrors = () => showToast({ kind: 'error', message: t('error.summary') });

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}
        footer={
          <Button
            glyph={mode === 'standing' ? Footprints : Crosshair}
            label={t(`form.submit.${mode}`)}
            busy={followsSubject && isGroundPending}
            onPress={() => void form.handleSubmit(openResults, reportErrors)()}
          />
        }
      >
        <FindWithAiCard />
        <ReviewMark names={['mode']}>
          <Segmented
            label={t('form.question')}
            choices={FORM_MODES.map((value) => ({ value, label: t(`form.mode.${value}`) }))}
            value={mode}
            onChange={(value) => {
              form.setValue('mode', value);
              form.clearErrors();
            }}
          />
        </ReviewMark>
        <SightCard />
        <ReviewMark names={['body']}>
          <ChoiceTiles
            label={t('form.body')}
            choices={
              [
                { value: 'sun', label: tCommon('sun'), glyph: Sun, accent: 'amber' },
                { value: 'moon', label: tCommon('moon'), glyph: Moon, accent: 'blue' },
              ] as const
            }
            value={body}
            onChange={(value) => form.setValue('body', value)}
          />
        </ReviewMark>
        {mode === 'standing' ? <StandingFields /> : <RangeFields />}
        <DateFields />
        {body === 'moon' && <MoonFields />}
      </Screen>
    </FormProvider>
  );
}
