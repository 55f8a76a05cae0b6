import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ListRowProps {
  icon: ReactNode;
  name: string;
  /** A bearing or a time, set in the monospaced font before `facts`. */
  readout: string | null;
  facts: string;
  note: string | null;
  onPress(): void;
  onOpenMenu(): void;
}

export function ListRow({ icon, name, readout, facts, note, onPress, onOpenMenu }: ListRowProps) {
  const { t } = useTranslation('spots');
  return (
    <Card frameClassName="mx-4 mb-2.5" className="flex-row items-center">
      <Touchable
        testID="list-row"
        onPress={onPress}
        onLongPress={onOpenMenu}
        frameClassName="flex-1"
        className="flex-row items-center gap-3 py-3 pl-3"
      >
        {icon}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            <Text variant="label" mono>
              {readout}
            </Text>
            {readout && facts ? ` · ${facts}` : facts}
          </Text>
          {note !== null && (
            <Text variant="meta" tone="quiet" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        kind="plain"
        glyph={EllipsisVertical}
        label={t('list.menu', { name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}
