import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { useFormat } from '@/hooks/useFormat';

/** In the user's unit of distance. */
const RADIUS_PRESETS = [25, 50, 100, 250];

interface RadiusFieldProps {
  radiusKm: number | null;
  onChange(radiusKm: number | null): void;
}

export function RadiusField({ radiusKm, onChange }: RadiusFieldProps) {
  const { t } = useTranslation('outlook');
  const format = useFormat();
  const radiiKm = RADIUS_PRESETS.map(format.units.distance.toMetric);
  // A radius that was chosen in the other unit system stays selectable.
  if (radiusKm !== null && !radiiKm.includes(radiusKm)) radiiKm.push(radiusKm);
  const choices = radiiKm
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: format.distance(value) }));
  return (
    <Field label={t('radius.label')}>
      <ChoiceChips<number | null>
        label={t('radius.label')}
        choices={[{ value: null, label: t('radius.any') }, ...choices]}
        value={radiusKm}
        onChange={onChange}
      />
    </Field>
  );
}
