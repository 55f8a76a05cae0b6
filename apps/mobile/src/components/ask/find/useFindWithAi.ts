import { buildAlignmentFacts } from '@fellglow/core/ai/facts/alignmentFacts';
import type { AiContext } from '@fellglow/core/api/ai';
import { localDateOf } from '@fellglow/core/time/zoned';
import { useMutation } from '@tanstack/react-query';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getAiFailure, requestAnswer, type AnswerRequest } from '@/ai/requestAnswer';
import type { AlignmentFormValues } from '@/components/alignment/form/values';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { useConsentSheet } from '../consent/useConsentSheet';
import { useActiveProviderId } from '../providers/useAiProvider';
import { applyReply } from './applyReply';

/** Fills in the surrounding alignment form. It never submits it. */
export function useFindWithAi() {
  const { t } = useTranslation('alignment');
  const runtime = useRuntime();
  const format = useFormat();
  const form = useFormContext<AlignmentFormValues>();
  const providerId = useActiveProviderId();
  const { requestConsent, consentSheet } = useConsentSheet();

  const fillForm = useMutation({
    async mutationFn(request: AnswerRequest) {
      const reply = await requestAnswer(runtime, request);
      // Read after the reply, so that edits made in the meantime are kept.
      const currentValues = form.getValues();
      const { outcome, values } = applyReply(currentValues, reply, { t, format });
      if (values !== currentValues) form.reset(values);
      return outcome;
    },
  });

  function buildContext(): AiContext {
    const { photographer, subject } = form.getValues();
    const { language, units } = runtime.settings.getState();
    const facts = buildAlignmentFacts({
      position: photographer,
      today: localDateOf(runtime.services.clock.nowMs(), photographer.zone),
      hasSubject: subject !== null,
    });
    return { task: 'alignment', language, units, facts, earlierTurns: [] };
  }

  async function sendSentence(question: string): Promise<void> {
    const request = { context: buildContext(), question };
    if (!(await requestConsent({ recipient: providerId, request }))) return;
    fillForm.mutate({ ...request, providerId, controller: new AbortController() });
  }

  return {
    consentSheet,
    status: fillForm.isPending ? ('pending' as const) : fillForm.data,
    failure: fillForm.error && getAiFailure(fillForm.error),
    sendSentence,
    stopRequest: () => fillForm.variables?.controller?.abort(),
  };
}
