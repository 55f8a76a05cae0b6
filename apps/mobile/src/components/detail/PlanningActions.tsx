import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SavePlanSheet } from '@/components/alignment/SavePlanSheet';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useDescriptiveName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';
import { createPredictionShot } from './predictionShot';

interface PlanningActionsProps {
  place: Place;
  prediction: Prediction;
  relief: Relief | null;
}

export function PlanningActions({ place, prediction, relief }: PlanningActionsProps) {
  const { t } = useTranslation(['detail', 'alignment', 'conditions']);
  const conditionName = usePredictionTexts().getName(prediction.condition);
  const placeName = useDescriptiveName(place);
  const [openModal, setOpenModal] = useState<'plan' | 'saveSpot' | null>(null);
  const closeModal = () => setOpenModal(null);
  const elevationM = place.elevationM ?? relief?.groundM ?? null;

  function addAlert(): void {
    if (place.spotId === undefined) setOpenModal('saveSpot');
    else router.push(links.alertEdit({ spot: place.spotId, condition: prediction.condition }));
  }

  function saveSpot(): void {
    closeModal();
    router.push(links.spotEdit(place));
  }

  return (
    <View className="flex-row gap-2.5">
      <Button
        kind="outlined"
        glyph={Bell}
        label={t('alert.action')}
        onPress={addAlert}
        className="flex-1"
      />
      <Button
        glyph={Bookmark}
        label={t('alignment:plan.save')}
        onPress={() => setOpenModal('plan')}
        className="flex-1"
      />
      {openModal === 'plan' && (
        <SavePlanSheet
          shot={createPredictionShot({ ...place, elevationM }, prediction)}
          defaultName={joinFacts(conditionName, placeName)}
          onClose={closeModal}
        />
      )}
      {openModal === 'saveSpot' && (
        <Dialog
          glyph={Bell}
          title={t('alert.needsSpot')}
          text={t('alert.needsSpotText')}
          confirm={{ label: t('conditions:saveSpot'), onPress: saveSpot }}
          onDecline={closeModal}
        />
      )}
    </View>
  );
}
