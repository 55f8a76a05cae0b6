import type { Place } from '@fellglow/core/geo/place';
import { router, useLocalSearchParams } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteSearch } from '@/components/alignment/useRouteSearch';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { getPlanShot } from '@/db/planShot';
import { usePlan } from '@/hooks/usePlans';
import { useSpot } from '@/hooks/useSpots';
import { links } from '@/utils/links';
import { parseAlignmentSearch, parseShot, type RouteParams } from '@/utils/shotParams';
import { DioramaScreen } from './DioramaScreen';
import { createPlaceSetup, createShotSetup, type DioramaSetup } from './setup';

/** The screen holds its set-up as state, so a different one mounts it afresh. */
function KeyedDiorama({ setup }: { setup: DioramaSetup }) {
  return <DioramaScreen key={JSON.stringify(setup)} initialSetup={setup} />;
}

function PlainScreen({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('terrain');
  return <Screen header={<ScreenHeader title={t('screen.diorama')} />}>{children}</Screen>;
}

function PlanDiorama({ planId }: { planId: string }) {
  const { t } = useTranslation(['spots', 'diorama']);
  const { data: plan, error } = usePlan(planId);
  if (plan) return <KeyedDiorama setup={createShotSetup(getPlanShot(plan), plan.orbit)} />;
  if (error) throw error;
  return (
    <PlainScreen>
      {plan === null && (
        <EmptyCard
          glyph={CameraOff}
          title={t('plans.missing')}
          text={t('plans.missingHint')}
          actions={[
            {
              label: t('diorama:showPlans'),
              onPress: () => router.dismissTo(links.spots('plans')),
            },
          ]}
        />
      )}
    </PlainScreen>
  );
}

function PlaceDiorama({ place }: { place: Place }) {
  const { data: spot, isPending } = useSpot(place);
  if (isPending) return <PlainScreen />;
  return <KeyedDiorama setup={createPlaceSetup(place, spot?.subjectName ?? null)} />;
}

function parseShotSetup(params: RouteParams): DioramaSetup | null {
  const shot = parseShot(params);
  return shot && { ...createShotSetup(shot, null), search: parseAlignmentSearch(params) };
}

/** The link names a saved plan, a shot such as an alignment result, or only a place. */
export function DioramaRoute() {
  const { t } = useTranslation('terrain');
  const { plan: planId } = useLocalSearchParams<{ plan?: string }>();
  const { search: shotSetup } = useRouteSearch(parseShotSetup);
  if (planId) return <PlanDiorama planId={planId} />;
  if (shotSetup) return <KeyedDiorama setup={shotSetup} />;
  return (
    <PlaceRoute title={t('screen.diorama')}>{(place) => <PlaceDiorama place={place} />}</PlaceRoute>
  );
}
