import { PLACEMENTS } from '@fellglow/core/alignment/placement';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { NumberField } from './NumberField';
import { RangeField } from './RangeField';
import { ReviewMark } from './ReviewMark';
import { useAlignmentForm } from './useAlignmentForm';
import { RANGE_FIELDS } from './values';

const MAX_DISTANCES_M = [3000, 10_000, 30_000, 100_000];

function PlacementField() {
  const { t } = useTranslation('alignment');
  const { values, update } = useAlignmentForm();
  return (
    <ReviewMark names={['placement']}>
      <Segmented
        label={t('form.placement')}
        choices={PLACEMENTS.map((value) => ({ value, label: t(`placement.${value}`) }))}
        value={values.placement}
        onChange={(placement) => update({ placement })}
      />
    </ReviewMark>
  );
}

/** The two ranges, and the settings that derive them from the subject. */
export function RangeFields() {
  const { t } = useTranslation('alignment');
  const { values, update } = useAlignmentForm();
  return (
    <>
      <ReviewMark names={[...RANGE_FIELDS, 'followsSubject']}>
        <View className="flex-row gap-2">
          <RangeField label={t('azimuth')} minName="azMin" maxName="azMax" />
          <RangeField label={t('elevation')} minName="elMin" maxName="elMax" />
        </View>
      </ReviewMark>
      {values.subject && values.followsSubject && (
        <>
          <PlacementField />
          <ReviewMark names={['azimuthTolerance', 'elevationTolerance']}>
            <View className="flex-row gap-2">
              <NumberField name="azimuthTolerance" label={t('form.azimuthTolerance')} />
              <NumberField name="elevationTolerance" label={t('form.elevationTolerance')} />
            </View>
          </ReviewMark>
        </>
      )}
      {values.subject && !values.followsSubject && (
        <Button
          kind="outlined"
          glyph={Crosshair}
          label={t('form.followSubject')}
          onPress={() => update({ followsSubject: true })}
        />
      )}
    </>
  );
}

export function StandingFields() {
  const { t } = useTranslation('alignment');
  const { values, format, update } = useAlignmentForm();
  return (
    <>
      <PlacementField />
      <ReviewMark names={['maxDistanceM']}>
        <Field label={t('form.maxDistance')}>
          <Segmented
            label={t('form.maxDistance')}
            choices={MAX_DISTANCES_M.map((value) => ({
              value,
              label: format.distance(value / 1000),
            }))}
            value={values.maxDistanceM}
            onChange={(maxDistanceM) => update({ maxDistanceM })}
          />
        </Field>
      </ReviewMark>
    </>
  );
}
