import { SPOT_TYPES } from '@fellglow/core/api/pois';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/Choices';
import { Field, FormTextField } from '@/components/ui/Field';
import { SPOT_GLYPHS } from '../spotGlyphs';
import type { SpotFormValues } from './spotForm';

export function NameFields() {
  const { t } = useTranslation('spots');
  const { control } = useFormContext<SpotFormValues>();
  const { field: type } = useController({ control, name: 'type' });
  const choices = SPOT_TYPES.map((value) => ({
    value,
    label: t(`type.${value}`),
    glyph: SPOT_GLYPHS[value],
  }));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('edit.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label={t('edit.type')}>
        <ChoiceChips
          label={t('edit.type')}
          choices={choices}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
    </>
  );
}
