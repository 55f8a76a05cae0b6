import { FormTextField, SIGNED_NUMBER_KEYBOARD } from '@/components/ui/Field';
import { useAlignmentForm } from './useAlignmentForm';
import { NUMBER_RULES, type NumberFieldName } from './values';

interface NumberFieldProps {
  name: NumberFieldName;
  label: string;
  placeholder?: string;
}

export function getKeyboardType(name: NumberFieldName) {
  return NUMBER_RULES[name].min < 0 ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad';
}

export function NumberField({ name, label, placeholder }: NumberFieldProps) {
  const { control, format, updateText, validate } = useAlignmentForm();
  return (
    <FormTextField
      {...{ control, name, label, placeholder }}
      mono
      selectTextOnFocus
      className="flex-1"
      keyboardType={getKeyboardType(name)}
      suffix={NUMBER_RULES[name].unit === 'metres' ? format.units.height.symbol : '°'}
      onChangeText={(text) => updateText({ [name]: text })}
      onBlur={validate}
    />
  );
}
