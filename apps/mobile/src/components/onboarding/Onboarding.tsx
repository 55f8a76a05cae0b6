import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/brand/Wordmark';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { Backdrop } from './Backdrop';
import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { StepCard } from './StepCard';
import { TrialStep } from './TrialStep';

const STEPS = [
  { Step: LanguageStep, scene: 'colourfulDawn' },
  { Step: LocationStep, scene: 'alpenglow' },
  { Step: TrialStep, scene: 'afterglow' },
] as const;

/** Below this window height the emblem is beside the name, so that the sky stays visible. */
const MIN_TALL_WINDOW_HEIGHT = 760;

export function Onboarding() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const [index, setIndex] = useState(0);
  const { Step } = STEPS[index];

  useBackButton(index > 0, () => setIndex(index - 1));

  return (
    <View
      testID="onboarding"
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      {STEPS.map(({ scene }, stepIndex) => (
        <Backdrop key={scene} scene={scene} isShown={stepIndex <= index} />
      ))}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-between gap-4 p-4"
      >
        <View className={`items-center ${isTall ? 'pt-5' : ''}`}>
          <Wordmark onArt stacked={isTall} size={isTall ? 44 : 30} />
          <Text variant="rowTitle" weight="medium" tone="art" className="text-center">
            {t('tagline')}
          </Text>
          {index > 0 && (
            <IconButton
              kind="art"
              glyph={ChevronLeft}
              label={t('back')}
              onPress={() => setIndex(index - 1)}
              className="absolute left-0 top-0"
            />
          )}
        </View>
        <StepCard index={index} count={STEPS.length}>
          <Step onDone={() => setIndex(index + 1)} />
        </StepCard>
      </ScrollView>
    </View>
  );
}
