import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface StepCardProps {
  index: number;
  count: number;
  children: ReactNode;
}

export function StepCard({ index, count, children }: StepCardProps) {
  const { t } = useTranslation('onboarding');
  return (
    <Card rank="lead" className="gap-2.5 p-5">
      <View className="flex-row items-center gap-1.5">
        <Text aria-live="polite" variant="overline" tone="quiet" className="flex-1">
          {t('step', { number: index + 1, total: count })}
        </Text>
        {Array.from({ length: count }, (_, stepIndex) => (
          <View
            key={stepIndex}
            className={`h-2 rounded-full ${stepIndex === index ? 'w-6' : 'w-2'} ${stepIndex <= index ? 'bg-green-fill' : 'bg-inactive'}`}
          />
        ))}
      </View>
      <View className="gap-4">{children}</View>
    </Card>
  );
}
