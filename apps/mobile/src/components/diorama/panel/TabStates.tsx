import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type Glyph } from '@/components/ui/Icon';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';

export function TabSkeleton() {
  return (
    <Skeleton>
      <View className="flex-row items-center gap-3">
        <Bone className="h-12 w-12" />
        <View className="flex-1 gap-2">
          <Bone className="h-4 w-3/5" />
          <Bone className="h-3 w-2/5" />
        </View>
      </View>
      <Bone className="h-11" />
    </Skeleton>
  );
}

interface TabMessageProps {
  glyph: Glyph;
  text: string;
  /** Buttons for what to do next. */
  children: ReactNode;
}

export function TabMessage({ glyph, text, children }: TabMessageProps) {
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile glyph={glyph} accent="gold" size={48} round />
        <Text className="flex-1">{text}</Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}
