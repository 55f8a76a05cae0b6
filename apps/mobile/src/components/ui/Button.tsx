import { ActivityIndicator } from 'react-native';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'filled' | 'outlined' | 'link';
  accent?: AccentName;
  glyph?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  /** Places the button among its siblings. */
  className?: string;
  testID?: string;
}

export function Button({
  label,
  kind = 'filled',
  accent = 'green',
  glyph,
  disabled,
  busy,
  className,
  ...rest
}: ButtonProps) {
  const { fill, text, on, line } = useTheme().colours[accent];
  const colour = kind === 'filled' ? on : text;
  const surfaces = {
    filled: { backgroundColor: fill, ...(!disabled && shadowStyle('button', fill)) },
    outlined: { borderWidth: 1.5, borderColor: line },
    link: undefined,
  };

  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      frameClassName={className}
      className="flex-row items-center justify-center gap-2 rounded-[10px] px-3 py-2.5"
      style={surfaces[kind]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        glyph && <Icon glyph={glyph} colour={colour} />
      )}
      <Text
        weight={kind === 'filled' ? 'bold' : 'semibold'}
        className="shrink text-center"
        style={{ color: colour }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
