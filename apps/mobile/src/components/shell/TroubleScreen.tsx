import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ButtonProps } from '@/components/ui/Button';
import { WaveContours } from '@/components/ui/Contours';
import { EmptyCard } from '@/components/ui/EmptyCard';

const GLYPHS = {
  crash: CloudLightning,
  startup: HardDrive,
  newer: CircleArrowUp,
  elsewhere: AppWindow,
  notFound: Signpost,
};

export type Trouble = keyof typeof GLYPHS;

/** Needs neither the database nor the router, since either may be what failed. */
export function TroubleScreen({ trouble, actions }: { trouble: Trouble; actions: ButtonProps[] }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page p-6">
      <WaveContours />
      <EmptyCard
        testID={`trouble-${trouble}`}
        glyph={GLYPHS[trouble]}
        accent="amber"
        title={t(`trouble.${trouble}.title`)}
        text={t(`trouble.${trouble}.text`)}
        actions={actions}
      />
    </View>
  );
}
