import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { VerdictStyle } from '../verdictStyles';

export const THUMBNAIL_SIZE = { width: 64, height: 64 };

interface RowFrameProps extends TouchableProps {
  name: string;
  /** Absent while the spot is loading. */
  verdictStyle?: VerdictStyle;
  thumbnail?: ReactNode;
}

export function RowFrame({
  name,
  verdictStyle,
  thumbnail,
  children,
  ...touchableProps
}: RowFrameProps) {
  const { t } = useTranslation('outlook');
  return (
    <Touchable testID="outlook-row" {...touchableProps} frameClassName="mx-4 mb-2">
      <Card contours="none" className="flex-row items-center gap-3 py-2 pl-2 pr-3">
        <View
          className="items-center justify-center overflow-hidden rounded-lg bg-well"
          style={THUMBNAIL_SIZE}
        >
          {thumbnail}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="rowTitle" numberOfLines={2} className="flex-1">
              {name}
            </Text>
            {verdictStyle && (
              <Pill
                label={t(verdictStyle.labelKey)}
                glyph={verdictStyle.glyph}
                accent={verdictStyle.accent}
              />
            )}
          </View>
          {children}
        </View>
      </Card>
    </Touchable>
  );
}
