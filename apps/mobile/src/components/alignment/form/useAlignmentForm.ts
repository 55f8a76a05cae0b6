import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import type { AlignmentFormValues } from './values';

/** The values and errors of the surrounding form. */
export function useAlignmentForm() {
  const { control, setValues, trigger } = useFormContext<AlignmentFormValues>();
  const values = useWatch({ control, compute: (current: AlignmentFormValues) => current });
  const { errors } = useFormState({ control });
  const format = useFormat();

  // Most rules span several fields, so the whole form is validated each time.
  const validate = () => void trigger();

  function update(changes: Partial<AlignmentFormValues>): void {
    setValues(changes);
    validate();
  }

  /** Incomplete input raises no error before its field loses focus, but a fix clears one at once. */
  function updateText(changes: Partial<AlignmentFormValues>): void {
    setValues(changes);
    if (Object.keys(errors).length > 0) validate();
  }

  return { control, values, errors, format, update, updateText, validate };
}
