import { View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { Chip } from './Chip';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  glyph?: Glyph;
  accent?: AccentName;
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, choices, value, onChange }: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-well px-0.5">
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const tone = isChosen ? 'green' : 'quiet';
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isChosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            frameClassName="flex-auto px-0.5 py-1"
            className={`flex-row items-center justify-center gap-1.5 rounded-[10px] border px-2 ${
              isChosen ? 'border-green-line bg-page' : 'border-transparent'
            }`}
          >
            {choice.glyph && <Icon glyph={choice.glyph} size={14} tone={tone} />}
            <Text variant="label" tone={tone} className="shrink text-center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Equal tiles, of which the chosen one takes its colour. */
export function ChoiceTiles<Value>({ label, choices, value, onChange }: ChoicesProps<Value>) {
  const { colours } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {choices.map(({ accent = 'green', ...choice }) => {
        const isChosen = choice.value === value;
        const { text, tint } = colours[accent];
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isChosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            frameClassName="flex-1"
            className="flex-row items-center justify-center gap-1.5 rounded-xl border-2 px-2 py-2.5"
            style={
              isChosen
                ? { borderColor: text, backgroundColor: tint }
                : { borderColor: colours.outline }
            }
          >
            {choice.glyph && <Icon glyph={choice.glyph} tone={accent} />}
            <Text weight="semibold" tone={isChosen ? accent : 'ink'} className="shrink text-center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Wrapping chips, for more or longer choices than fit in one row. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  mono,
}: ChoicesProps<Value> & { mono?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          single
          mono={mono}
          label={choice.label}
          glyph={choice.glyph}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
