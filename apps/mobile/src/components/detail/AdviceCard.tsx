import type { ConditionId } from '@fellglow/core/conditions/ids';
import type { Direction, Prediction } from '@fellglow/core/conditions/prediction';
import Camera from 'lucide-react-native/icons/camera';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconListItem } from '@/components/ui/IconListItem';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';

function DirectionItem({ direction }: { direction: Direction }) {
  const { t } = useTranslation(['detail', 'conditions']);
  const format = useFormat();
  const { azimuthDeg, elevationDeg, target, name } = direction;
  const angle = format.degrees(Math.abs(elevationDeg));
  return (
    <IconListItem
      glyph={Compass}
      accent="blue"
      title={t('conditions:face', { bearing: format.compassWord(azimuthDeg) })}
      text={joinFacts(
        t(`target.${target}`),
        name,
        elevationDeg !== 0 && t(elevationDeg > 0 ? 'advice.up' : 'advice.down', { angle }),
      )}
    />
  );
}

interface AdviceCardProps {
  condition: ConditionId;
  prediction?: Prediction;
}

export function AdviceCard({ condition, prediction }: AdviceCardProps) {
  const { t } = useTranslation('detail');
  const notes = prediction?.notes ?? [];
  return (
    <Card className="gap-3.5 p-3.5">
      {prediction && <DirectionItem direction={prediction.direction} />}
      {notes.length > 0 && (
        <IconListItem
          glyph={Info}
          accent="gold"
          title={t('advice.notes')}
          text={notes.map((note) => t(`note.${note}`)).join(' ')}
        />
      )}
      <IconListItem
        glyph={Camera}
        accent="green"
        title={t('advice.tip')}
        text={t(`tip.${condition}`)}
      />
      <IconListItem
        glyph={CloudSun}
        accent="amber"
        title={t('advice.needs')}
        text={t(`needs.${condition}`)}
      />
    </Card>
  );
}
