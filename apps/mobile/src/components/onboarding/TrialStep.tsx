import { useTranslation } from 'react-i18next';
import { Benefits } from '@/components/paywall/Benefits';
import { Button } from '@/components/ui/Button';
import { ENTITLEMENT_KEY } from '@/hooks/useEntitlement';
import { useEntitlementSummary } from '@/hooks/useEntitlementSummary';
import { useWrite } from '@/hooks/useWrite';
import type { Runtime } from '@/runtime/runtime';
import { TRIAL_DAYS } from '@/services/entitlements';
import { StepText } from './StepText';

async function finishOnboarding({ services, settings }: Runtime): Promise<void> {
  await services.entitlements.startTrial();
  await settings.update({ onboardedAt: services.clock.nowMs() });
}

export function TrialStep() {
  const { t } = useTranslation('onboarding');
  const summary = useEntitlementSummary();
  const completion = useWrite(finishOnboarding, [ENTITLEMENT_KEY]);
  // After "delete everything" the trial or subscription continues, so no new trial is offered.
  const isReturning = summary !== null && summary.status !== 'unstarted';
  return (
    <>
      {isReturning ? (
        <StepText title={t('trial.welcomeBack')} text={summary.description} />
      ) : (
        <StepText title={t('trial.title', { days: TRIAL_DAYS })} text={t('trial.text')} />
      )}
      <Benefits />
      <Button
        label={t(isReturning ? 'continue' : 'trial.start')}
        busy={completion.isPending}
        onPress={() => completion.mutate()}
      />
    </>
  );
}
