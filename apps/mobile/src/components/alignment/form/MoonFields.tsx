import { LIGHT_FILTERS, MOON_TRENDS } from '@fellglow/core/alignment/query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoonDisc } from '@/components/shared/MoonDisc';
import { ChoiceChips, Segmented } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { ReviewMark } from './ReviewMark';
import { useAlignmentForm } from './useAlignmentForm';

const SCALE_STEPS_PCT = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100];
const PHASE_PRESET_IDS = ['any', 'crescent', 'full'] as const;
const PHASE_PRESETS = {
  any: { phaseMinPct: 0, phaseMaxPct: 100 },
  crescent: { phaseMinPct: 5, phaseMaxPct: 25 },
  full: { phaseMinPct: 95, phaseMaxPct: 100 },
};

interface PhaseScaleProps {
  minPct: number;
  maxPct: number;
  isWaxing: boolean;
}

const PhaseScale = memo(function PhaseScale({ minPct, maxPct, isWaxing }: PhaseScaleProps) {
  const { colours } = useTheme();
  return (
    <View className="mt-2 flex-row justify-between px-[3px]">
      {SCALE_STEPS_PCT.map((litPct) => (
        <View key={litPct} style={{ opacity: litPct >= minPct && litPct <= maxPct ? 1 : 0.3 }}>
          <MoonDisc
            size={22}
            litFraction={litPct / 100}
            isWaxing={isWaxing}
            darkOpacity={0.85}
            rimColour={colours.quiet}
          />
        </View>
      ))}
    </View>
  );
});

export function MoonFields() {
  const { t } = useTranslation('alignment');
  const { values, format, update } = useAlignmentForm();
  const { phaseMinPct, phaseMaxPct } = values;
  const thumbs = (['phaseMinPct', 'phaseMaxPct'] as const).map((name) => ({
    label: t(`form.${name}`),
    value: values[name],
    valueText: format.percent(values[name]),
    onChange: (value: number) => update({ [name]: value }),
  }));
  const presetId = PHASE_PRESET_IDS.find(
    (id) =>
      PHASE_PRESETS[id].phaseMinPct === phaseMinPct &&
      PHASE_PRESETS[id].phaseMaxPct === phaseMaxPct,
  );
  const percent =
    phaseMinPct === phaseMaxPct
      ? format.percent(phaseMinPct)
      : format.band(phaseMinPct, phaseMaxPct);
  return (
    <>
      <ReviewMark names={['phaseMinPct', 'phaseMaxPct', 'trend']}>
        <View>
          <View className="flex-row justify-between gap-3">
            <Text variant="label" weight="medium" tone="quiet">
              {t('form.phase')}
            </Text>
            <Text variant="label" mono>
              {t('lit', { percent })}
            </Text>
          </View>
          <PhaseScale
            minPct={phaseMinPct}
            maxPct={phaseMaxPct}
            isWaxing={values.trend !== 'waning'}
          />
          <Slider thumbs={thumbs} min={0} max={100} step={5} accent="blue" />
        </View>
        <ChoiceChips
          label={t('form.phase')}
          choices={PHASE_PRESET_IDS.map((value) => ({
            value,
            label: t(`form.phasePreset.${value}`),
          }))}
          value={presetId ?? null}
          onChange={(id) => update(PHASE_PRESETS[id])}
        />
        <Segmented
          label={t('form.phase')}
          choices={MOON_TRENDS.map((value) => ({ value, label: t(`trend.${value}`) }))}
          value={values.trend}
          onChange={(trend) => update({ trend })}
        />
      </ReviewMark>
      <ReviewMark names={['light']}>
        <Field label={t('form.light')}>
          <Segmented
            label={t('form.light')}
            choices={LIGHT_FILTERS.map((value) => ({ value, label: t(`light.${value}`) }))}
            value={values.light}
            onChange={(light) => update({ light })}
          />
        </Field>
      </ReviewMark>
    </>
  );
}
