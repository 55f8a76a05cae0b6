import {
  createPointSearch,
  type StandingPoint,
  type StandingSearch,
} from '@fellglow/core/alignment/standingPoint';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/runtime/context';
import { groundHeightAt } from '@/terrain/groundHeight';
import { getAlignmentFormLink, getAlignmentResultsLink } from '@/utils/shotParams';

export function PointActions({ search, point }: { search: StandingSearch; point: StandingPoint }) {
  const { t } = useTranslation('alignment');
  const runtime = useRuntime();
  // The terrain is coarse far from the subject, so the point's ground height is read again.
  const { mutate: prepareSearch, isPending } = useMutation({
    mutationFn: async () =>
      createPointSearch(search, point, await groundHeightAt(runtime, point.photographer)),
  });

  const openFrame = () =>
    prepareSearch(undefined, {
      onSuccess: (result) => router.push(getAlignmentResultsLink(result, point.timeMs)),
    });
  const openForm = () =>
    prepareSearch(undefined, {
      onSuccess: (result) => router.dismissTo(getAlignmentFormLink(result, point.timeMs)),
    });

  return (
    <View className="flex-row gap-2.5">
      <Button
        kind="outlined"
        className="flex-1"
        glyph={Scan}
        label={t('standing.preview')}
        disabled={isPending}
        onPress={openFrame}
      />
      <Button
        className="flex-1"
        glyph={Footprints}
        label={t('standing.standHere')}
        busy={isPending}
        onPress={openForm}
      />
    </View>
  );
}
