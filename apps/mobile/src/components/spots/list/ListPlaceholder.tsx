import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RowBones, Skeleton } from '@/components/ui/Loading';

/** In place of a list: a skeleton while `isLoading`, and then the empty state in `children`. */
export function ListPlaceholder({
  isLoading,
  children,
}: {
  isLoading: boolean;
  children: ReactNode;
}) {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-4 pb-6 pt-1">
      {isLoading ? (
        <Skeleton>
          <RowBones count={5} />
        </Skeleton>
      ) : (
        children
      )}
    </ScrollView>
  );
}
