import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Field, fieldBoxClass, type FieldProps } from '@/components/ui/Field';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface PickerFieldProps extends FieldProps {
  glyph: Glyph;
  value: string;
  mono?: boolean;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ glyph, value, mono, onPress, ...field }: PickerFieldProps) {
  return (
    <Field {...field}>
      <Touchable label={`${field.label}: ${value}`} onPress={onPress} className={fieldBoxClass()}>
        <Icon glyph={glyph} />
        <Text mono={mono} weight="medium" className="flex-1 py-2">
          {value}
        </Text>
        <Icon glyph={ChevronRight} />
      </Touchable>
    </Field>
  );
}
