import Check from 'lucide-react-native/icons/check';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  onPress(): void;
  /** Leave it out for a chip that only acts, such as a preset. */
  selected?: boolean;
  /** One of a set of which only one can be chosen. */
  single?: boolean;
  glyph?: Glyph;
  mono?: boolean;
}

/** 36 high inside a 44 target, so rows of chips need no gap between them. */
export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  selected,
  single,
  glyph,
  mono,
}: ChipProps) {
  const shownGlyph = selected && !single ? Check : glyph;
  return (
    <Touchable
      label={accessibilityLabel}
      role={selected === undefined ? 'button' : single ? 'radio' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      frameClassName="max-w-full py-1"
      className={`flex-row items-center justify-center gap-1.5 rounded-[10px] border px-3 ${
        selected ? 'border-green-text bg-green-tint' : 'border-outline bg-card'
      }`}
    >
      {shownGlyph && <Icon glyph={shownGlyph} size={14} tone={selected ? 'green' : 'quiet'} />}
      <Text
        variant="label"
        mono={mono}
        tone={selected ? 'green' : 'ink'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
