import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Card } from '@/components/ui/Card';
import { RowBones, Skeleton } from '@/components/ui/Loading';
import type { Scene } from '@/theme/scenePalettes';

interface ListPlaceholderProps {
  isLoading: boolean;
  scene: Scene;
  children: ReactNode;
}

/** In place of a list: a skeleton while `isLoading`, and then the empty state in `children`. */
export function ListPlaceholder({ isLoading, scene, children }: ListPlaceholderProps) {
  if (isLoading) {
    return (
      <Skeleton className="px-4 pt-1">
        <RowBones count={5} />
      </Skeleton>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName="grow gap-4 px-4 pb-4 pt-1"
    >
      <Card contours="none" frameClassName="max-h-60 min-h-20 grow" className="">
        <PaintedSky scene={scene} captionHeight={0} />
      </Card>
      {children}
    </ScrollView>
  );
}
