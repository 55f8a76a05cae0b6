import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { AccentName } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile, type Glyph } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  glyph: Glyph;
  title: string;
  text: string;
  accent?: AccentName;
  confirm: ButtonProps;
  declineLabel?: string;
  /** False while the confirmed action runs and can no longer be cancelled. */
  canDecline?: boolean;
  onDecline(): void;
  children?: ReactNode;
}

/** Asks before something that matters. Open for as long as it is mounted. */
export function Dialog({
  glyph,
  title,
  text,
  accent,
  confirm,
  declineLabel,
  canDecline = true,
  onDecline,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay
      label={title}
      onClose={() => canDecline && onDecline()}
      className="items-center justify-center px-6 py-12"
    >
      <Card
        rank="lead"
        contours="full"
        frameClassName="max-h-full w-full max-w-[340px]"
        className=""
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-6 pb-3">
          <View className="items-center">
            <IconTile glyph={glyph} accent={accent} size={56} />
          </View>
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text tone="quiet" className="text-center">
            {text}
          </Text>
          {children}
          <View className="mt-2 gap-1">
            <Button accent={accent === 'red' ? 'red' : 'green'} {...confirm} />
            <Button
              kind="link"
              label={declineLabel ?? t('cancel')}
              disabled={!canDecline}
              onPress={onDecline}
            />
          </View>
        </ScrollView>
      </Card>
    </Overlay>
  );
}
