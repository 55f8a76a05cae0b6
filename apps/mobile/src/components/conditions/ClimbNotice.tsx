import { findClimb } from '@fellglow/core/conditions/cloudSea/climb';
import type { PredictInputs } from '@fellglow/core/conditions/prediction';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CONDITION_GLYPHS } from '@/components/art/conditionGlyphs';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { formatRoundedHeight } from '@/i18n/quantityFormats';

/** In the user's unit of height. */
const HEIGHT_STEP = 50;

/** How high to climb when a sea of cloud is likely, but the place lies in or under it. */
export function ClimbNotice({ inputs }: { inputs: PredictInputs }) {
  const { t } = useTranslation('conditions');
  const format = useFormat(inputs.place.zone);
  const texts = usePredictionTexts(inputs.place.zone);
  const climb = useMemo(() => findClimb(inputs), [inputs]);
  if (!climb) return null;

  return (
    <Notice
      testID="climb"
      accent="blue"
      glyph={CONDITION_GLYPHS.cloudInversion}
      title={t('climb.title', { height: formatRoundedHeight(format, climb.heightM, HEIGHT_STEP) })}
      text={t('climb.text', {
        ascent: formatRoundedHeight(format, climb.ascentM, HEIGHT_STEP),
        event: texts.getBadgeLabel(climb.prediction, inputs.nowMs),
      })}
    />
  );
}
