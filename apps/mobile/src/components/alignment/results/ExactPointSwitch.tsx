import type { Endpoint } from '@fellglow/core/alignment/shot';
import type { StandingPoint } from '@fellglow/core/alignment/standingPoint';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useFormat } from '@/hooks/useFormat';

const MIN_MOVE_M = 1;

interface ExactPointSwitchProps {
  photographer: Endpoint;
  exactPoint: StandingPoint;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ExactPointSwitch({ photographer, exactPoint, ...control }: ExactPointSwitchProps) {
  const { t } = useTranslation('alignment');
  const format = useFormat();
  const { distanceM, azimuthDeg } = courseBetween(photographer, exactPoint.photographer);
  if (distanceM < MIN_MOVE_M && !control.isOn) return null;
  const move = {
    distance: format.distance(distanceM / 1000),
    direction: format.compassPoint(azimuthDeg),
  };
  return (
    <RowGroup>
      <SwitchRow
        glyph={Footprints}
        label={t('facts.move', move)}
        detail={t('facts.moveDetail')}
        {...control}
      />
    </RowGroup>
  );
}
