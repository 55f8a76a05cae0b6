import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/Field';
import { joinFacts } from '@/i18n/formatter';

interface SelectionFieldProps extends FieldProps {
  selectedCount: number;
  /** Makes the header's button clear the selection instead of extending it. */
  isComplete: boolean;
  onSelectAll(): void;
  onClear(): void;
  children: ReactNode;
}

/** A multiple choice, with its count and a button that selects or clears all. */
export function SelectionField({
  selectedCount,
  isComplete,
  onSelectAll,
  onClear,
  ...field
}: SelectionFieldProps) {
  const { t } = useTranslation('alerts');
  const action = isComplete
    ? { label: t('form.selectNone'), onPress: onClear }
    : { label: t('form.selectAll'), onPress: onSelectAll };
  return (
    <View className="-mt-2">
      <SectionHeader
        title={joinFacts(field.label, String(selectedCount))}
        aside={<Button kind="link" className="-mr-3" {...action} />}
      />
      <Field hideLabel {...field} />
    </View>
  );
}
