import { findMinBy } from '@fellglow/core/math/arrays';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { LabelledSlider } from './LabelledSlider';

/** In the user's unit of distance. The slider has one more step, for no limit. */
const RADIUS_STEPS = [10, 25, 50, 75, 100, 150, 250, 500];

interface RadiusFieldProps {
  radiusKm: number | null;
  onChange(radiusKm: number | null): void;
}

export function RadiusField({ radiusKm, onChange }: RadiusFieldProps) {
  const { t } = useTranslation('outlook');
  const format = useFormat();
  const stepsKm = RADIUS_STEPS.map(format.units.distance.toMetric);
  // A radius that was chosen in the other unit system lies between two steps.
  const stepIndex =
    radiusKm === null
      ? stepsKm.length
      : stepsKm.indexOf(findMinBy(stepsKm, (stepKm) => Math.abs(stepKm - radiusKm)));
  return (
    <LabelledSlider
      label={t('radius.label')}
      value={stepIndex}
      valueText={radiusKm === null ? t('radius.any') : format.distance(radiusKm)}
      min={0}
      max={stepsKm.length}
      step={1}
      accent="blue"
      onChange={(index) => onChange(stepsKm[index] ?? null)}
    />
  );
}
