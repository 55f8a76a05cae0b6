import type { WarningCode } from '@fellglow/core/conditions/codes';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';

export function WarningNotices({ warnings }: { warnings: WarningCode[] }) {
  const { t } = useTranslation(['detail', 'forecast']);
  return warnings.map((warning) => (
    <Notice
      key={warning}
      glyph={TriangleAlert}
      accent={warning === 'lensDew' ? 'amber' : 'red'}
      title={t(`forecast:warningName.${warning}`)}
      text={t(`warning.${warning}`)}
    />
  ));
}

/** Says what moved the band besides the weather: missing inputs and the user's judgements. */
export function BandNotices({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation(['detail', 'forecast']);
  const format = useFormat();
  const { missing, isCalibrated, pRaw, central } = prediction;
  const inputs = missing.map(({ input }) => t(`forecast:input.${input}`)).join(', ');
  return (
    <>
      {missing.length > 0 && (
        <Notice glyph={CloudOff} title={t('missing.title', { inputs })} text={t('missing.text')} />
      )}
      {isCalibrated && (
        <Notice
          glyph={SlidersHorizontal}
          accent="blue"
          title={t('calibrated.title')}
          text={t('calibrated.text', {
            from: format.percent(100 * pRaw),
            to: format.percent(central),
          })}
        />
      )}
    </>
  );
}
