import { MAX_QUESTION_CHARS } from '@fellglow/core/api/ai';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { TextField } from '@/components/ui/Field';
import type { Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

const CHARS_PER_ROW = 32;

interface PromptFieldProps {
  label: string;
  placeholder: string;
  value: string;
  submitButton: { glyph: Glyph; label: string; filled?: boolean };
  /** False while the text can be edited but not yet sent. */
  isReady?: boolean;
  /** Replaces the submit button with a stop button. */
  isPending: boolean;
  onChangeText(text: string): void;
  onSubmit(trimmedText: string): void;
  onStop(): void;
}

export function PromptField({
  submitButton,
  isReady = true,
  isPending,
  onSubmit,
  onStop,
  ...field
}: PromptFieldProps) {
  const { t } = useTranslation('ask');
  const trimmedText = field.value.trim();
  const canSubmit = isReady && !isPending && trimmedText !== '';
  // A phone's field grows with its text. A browser's needs a row count.
  const rowCount = Math.ceil((field.value || field.placeholder).length / CHARS_PER_ROW);

  function submitText(): void {
    if (!canSubmit) return;
    Keyboard.dismiss();
    onSubmit(trimmedText);
  }

  return (
    <View className="flex-row items-end gap-2">
      <TextField
        {...field}
        hideLabel
        multiline
        numberOfLines={Platform.select({ web: rowCount })}
        maxLength={MAX_QUESTION_CHARS}
        returnKeyType="send"
        blurOnSubmit
        onSubmitEditing={submitText}
        className="flex-1"
      />
      {isPending ? (
        <IconButton glyph={CircleStop} label={t('composer.stop')} onPress={onStop} />
      ) : (
        <IconButton {...submitButton} disabled={!canSubmit} onPress={submitText} />
      )}
    </View>
  );
}
