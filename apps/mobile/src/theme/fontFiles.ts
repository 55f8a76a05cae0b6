import serifRegular from '../../assets/fonts/Fraunces_400Regular.ttf';
import serifMedium from '../../assets/fonts/Fraunces_500Medium.ttf';
import serifSemibold from '../../assets/fonts/Fraunces_600SemiBold.ttf';
import serifBold from '../../assets/fonts/Fraunces_700Bold.ttf';
import monoRegular from '../../assets/fonts/IBMPlexMono_400Regular.ttf';
import monoMedium from '../../assets/fonts/IBMPlexMono_500Medium.ttf';
import monoSemibold from '../../assets/fonts/IBMPlexMono_600SemiBold.ttf';
import { FONTS } from './type';

export const FONT_FILES = {
  [FONTS.serif.regular]: serifRegular,
  [FONTS.serif.medium]: serifMedium,
  [FONTS.serif.semibold]: serifSemibold,
  [FONTS.serif.bold]: serifBold,
  [FONTS.mono.regular]: monoRegular,
  [FONTS.mono.medium]: monoMedium,
  [FONTS.mono.semibold]: monoSemibold,
};
