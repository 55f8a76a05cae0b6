import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export interface StepProps {
  onDone(): void;
}

export function StepText({ title, text }: { title: string; text: string }) {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      <Text tone="quiet">{text}</Text>
    </View>
  );
}
