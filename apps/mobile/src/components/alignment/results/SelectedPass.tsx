import type { Alignment } from '@fellglow/core/alignment/search';
import type { AlignmentSearch } from '@fellglow/core/alignment/shot';
import { checkVisibility, isHidden } from '@fellglow/core/alignment/visibility';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { LiveTerrain } from '@/hooks/useTerrain';
import { LensControls } from '../frame/LensControls';
import { TrueScaleFrame } from '../frame/TrueScaleFrame';
import { ExactPointSwitch } from './ExactPointSwitch';
import { PassFacts } from './PassFacts';
import type { SelectedShot } from './useSelectedShot';

interface SelectedPassProps {
  search: AlignmentSearch;
  pass: Alignment;
  selection: SelectedShot;
  liveTerrain: LiveTerrain;
}

export function SelectedPass({ search, pass, selection, liveTerrain }: SelectedPassProps) {
  const { t } = useTranslation('alignment');
  const { shot, state, sky, exactPoint, isMoved } = selection;
  const visibility = checkVisibility(liveTerrain.terrain, shot, state.position);
  return (
    <View className="gap-2.5">
      <View className="gap-1">
        <TrueScaleFrame shot={shot} sky={sky} liveTerrain={liveTerrain} />
        <LensControls camera={shot.camera} onChange={selection.changeCamera} />
        <PassFacts shot={shot} state={state} pass={isMoved ? null : pass} />
      </View>
      {isHidden(visibility) && (
        <Notice accent="red" glyph={EyeOff} text={t(`visibility.${visibility}`)} />
      )}
      {visibility === 'unknown' && !liveTerrain.isLoading && (
        <Notice glyph={Mountain} text={t('visibility.unknown')} />
      )}
      {exactPoint && (
        <ExactPointSwitch
          photographer={search.photographer}
          exactPoint={exactPoint}
          isOn={isMoved}
          onChange={selection.setPrefersExact}
        />
      )}
    </View>
  );
}
