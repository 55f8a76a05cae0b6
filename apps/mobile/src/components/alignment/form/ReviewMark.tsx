import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { AlignmentFormValues, FieldName } from './values';

/** Marks its children as changed while any of `names` is in the form's `reviewFields`. */
export function ReviewMark({ names, children }: { names: FieldName[]; children: ReactNode }) {
  const { t } = useTranslation('alignment');
  const reviewFields = useWatch<AlignmentFormValues, 'reviewFields'>({ name: 'reviewFields' });
  const isMarked = names.some((name) => reviewFields.includes(name));
  return (
    <View className="gap-1.5">
      {isMarked && (
        <>
          <View className="absolute inset-y-0 -left-2.5 w-[3px] rounded-full bg-blue-fill" />
          <View className="flex-row items-center gap-1">
            <Icon glyph={Sparkles} size={12} tone="blue" />
            <Text variant="overline" tone="blue">
              {t('form.changed')}
            </Text>
          </View>
        </>
      )}
      {children}
    </View>
  );
}
