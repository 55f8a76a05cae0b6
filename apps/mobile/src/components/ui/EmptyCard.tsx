import { View } from 'react-native';
import type { AccentName } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyCardProps {
  glyph: Glyph;
  title: string;
  text: string;
  accent?: AccentName;
  /** The first is filled and the others outlined. */
  actions?: ButtonProps[];
  testID?: string;
}

/** For empty, error and offline states. It says what to do next. */
export function EmptyCard({ glyph, title, text, accent, actions = [], testID }: EmptyCardProps) {
  return (
    <Card testID={testID} className="items-center gap-3 p-6">
      <IconTile glyph={glyph} accent={accent} size={56} round />
      <Text role="heading" aria-level={2} variant="headline" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="max-w-[280px] text-center">
        {text}
      </Text>
      {actions.length > 0 && (
        <View className="mt-1 w-full max-w-[280px] gap-2.5">
          {actions.map((action, index) => (
            <Button key={action.label} kind={index === 0 ? 'filled' : 'outlined'} {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}
